import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PenaltyPicker, useSolveActions} from '../../../entities/Solve';
import {effectiveMs, formatTime} from '../../../entities/Solve/model';
import type {Attempts} from '../../../features/Timing';
import {
  Card,
  Icon,
  IconButton,
  Stat,
  StatRow,
  Tappable,
} from '../../../shared/ui';
import {useShape} from '../hooks/useShape';
import {useStyles} from '../styles';

interface Props {
  last: Attempts['last'];
  editable: boolean;
  children: ReactNode;
}

export function ResultCard({last, editable, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {low} = useShape();
  const {edit, remove} = useSolveActions();
  const saved = editable ? last : null;
  const lastTime = (
    <Stat
      label={t('timer.last')}
      value={formatTime(last && effectiveMs(last))}
    />
  );

  return (
    <Card style={low && styles.tight}>
      <StatRow>
        {saved ? (
          <Tappable
            testID="timer-last"
            accessibilityHint={t('timer.opensSolve')}
            style={styles.last}
            onPress={() =>
              navigation.navigate('SolveDetail', {solveId: saved.id})
            }>
            {lastTime}
            <Icon name="chevron-right" size={20} tone="primary" />
          </Tappable>
        ) : (
          lastTime
        )}
        {children}
      </StatRow>
      {saved && (
        <View style={styles.row}>
          <View style={styles.fill}>
            <PenaltyPicker
              solve={saved}
              onChange={penalty => edit(saved.id, {penalty})}
            />
          </View>
          <IconButton
            icon="trash-can-outline"
            label={t('timer.deleteSolve')}
            onPress={() => remove(saved.id)}
          />
        </View>
      )}
    </Card>
  );
}
