import {useNavigation} from '@react-navigation/native';
import {useRef, type ReactElement, type ReactNode} from 'react';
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

const DOUBLE_TAP_MS = 600;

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

  // The solve before takes this one's place, so a double tap would delete both.
  const removedAt = useRef(-Infinity);
  function removeOnce(id: string): void {
    if (performance.now() - removedAt.current > DOUBLE_TAP_MS) {
      removedAt.current = performance.now();
      remove(id);
    }
  }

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
            onPress={() => removeOnce(saved.id)}
          />
        </View>
      )}
    </Card>
  );
}
