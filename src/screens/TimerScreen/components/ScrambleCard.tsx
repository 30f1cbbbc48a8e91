import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CubeNet, ScrambleText} from '../../../entities/Cube';
import {useSettings} from '../../../entities/Settings';
import {Card, IconButton, Text} from '../../../shared/ui';
import {useShape} from '../hooks/useShape';
import {useStyles} from '../styles';

interface Props {
  scramble: string | null;
  /** Without these the scramble is fixed. */
  steps?: {next(): void; back(): void; canGoBack: boolean};
}

export function ScrambleCard({scramble, steps}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {low} = useShape();
  // A device's status line needs some of the height.
  const smallNetWidth = useSettings().inputSource === 'screen' ? 84 : 56;

  return (
    <Card style={[styles.scramble, low && styles.tight]}>
      {scramble === null ? (
        <Text tone="muted" centered>
          {t('timer.preparingScramble')}
        </Text>
      ) : (
        <ScrambleText testID="timer-scramble" scramble={scramble} small={low} />
      )}
      <View style={[styles.netRow, steps && styles.spread]}>
        {steps && (
          <IconButton
            icon="skip-previous-outline"
            label={t('timer.previousScramble')}
            disabled={!steps.canGoBack}
            onPress={steps.back}
          />
        )}
        <CubeNet
          scramble={scramble ?? ''}
          width={low ? smallNetWidth : 132}
          label={t('timer.scrambledCube')}
        />
        {steps && (
          <IconButton
            icon="skip-next-outline"
            label={t('timer.nextScramble')}
            disabled={scramble === null}
            onPress={steps.next}
          />
        )}
      </View>
    </Card>
  );
}
