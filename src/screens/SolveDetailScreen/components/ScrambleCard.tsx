import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CubeNet} from '../../../entities/Cube';
import {parseMoves} from '../../../entities/Cube/model';
import {Card, Row, Text} from '../../../shared/ui';
import {useStyles} from '../styles';

export function ScrambleCard({scramble}: {scramble: string}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card title={t('reconstruction.scramble')}>
      <View style={styles.scramble}>
        <Text
          variant="mono"
          selectable
          style={styles.scrambleText}
          testID="solve-scramble">
          {scramble}
        </Text>
        <CubeNet scramble={scramble} width={136} />
      </View>
      {parseMoves(scramble).ok && (
        <Row
          icon="lightbulb-outline"
          title={t('titles.CrossSolver')}
          detail={t('solveDetail.crossSolver')}
          onPress={() => navigation.navigate('CrossSolver', {scramble})}
          testID="solve-cross-solver"
        />
      )}
    </Card>
  );
}
