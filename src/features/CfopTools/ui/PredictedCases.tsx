import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatMoves, type Colour} from '../../../entities/Cube/model';
import {Card, Text} from '../../../shared/ui';
import type {Prediction} from '../model';
import {Holding} from './Holding';
import {PredictedStep} from './PredictedStep';

interface Props {
  prediction: Prediction;
  colour: Colour;
}

export function PredictedCases({prediction, colour}: Props): ReactElement {
  const {t} = useTranslation();
  const {rotation, front, afterCross, pairs, oll, pll} = prediction;
  return (
    <>
      <Card title={t('cfop.afterCross')}>
        <View>
          {afterCross.map(({colours, stuck, algCase}) => (
            <PredictedStep
              key={colours[0]}
              colours={colours}
              algCase={stuck ? null : algCase}
              otherwise={stuck ? t(`cfop.stuck.${stuck}`) : t('cfop.solved')}
            />
          ))}
        </View>
      </Card>
      <Card title={t('cfop.continuation')}>
        <Text tone="muted">{t('cfop.dependsOnOrder')}</Text>
        <Holding bottom={colour} front={front} rotation={rotation} />
        <View>
          {pairs.map(({stuck, freeing, ...pair}) => (
            <PredictedStep
              key={pair.colours[0]}
              otherwise={t('cfop.solved')}
              {...pair}>
              {stuck && (
                <Text variant="caption" tone="muted">
                  <Text variant="mono" testID="predicted-moves">
                    {formatMoves(freeing)}{' '}
                  </Text>
                  {t(`cfop.frees.${stuck}`)}
                </Text>
              )}
            </PredictedStep>
          ))}
          <PredictedStep otherwise={t('cfop.ollSkip')} {...oll} />
          <PredictedStep otherwise={t('cfop.pllSkip')} {...pll} />
        </View>
      </Card>
    </>
  );
}
