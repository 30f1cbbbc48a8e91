import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {CubeNet} from '../../../entities/Cube';
import {Card, IconButton, Text, useTheme} from '../../../shared/ui';
import {useShape} from '../hooks/useShape';
import {useStyles} from '../styles';

interface Props {
  scramble: string | null;
  /** Without these the scramble is fixed. */
  steps?: {next(): void; back(): void; canGoBack: boolean};
}

/** The width at which a scramble wraps into three lines of about one length. */
function evenLineWidth(scramble: string, fontSize: number): number {
  const characterWidth = 0.6 * fontSize;
  return (Math.ceil(scramble.length / 3) + 2.5) * characterWidth;
}

export function ScrambleCard({scramble, steps}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {low} = useShape();
  const {typography} = useTheme();
  const {fontScale} = useWindowDimensions();
  const variant = low ? 'mono' : 'monoLarge';

  return (
    <Card style={low && styles.tight}>
      {scramble === null ? (
        <Text tone="muted" centered>
          {t('timer.preparingScramble')}
        </Text>
      ) : (
        <Text
          testID="timer-scramble"
          variant={variant}
          style={[
            styles.moves,
            {
              maxWidth: evenLineWidth(
                scramble,
                typography[variant].fontSize * fontScale,
              ),
            },
          ]}
          centered>
          {scramble}
        </Text>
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
          width={low ? 84 : 132}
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
