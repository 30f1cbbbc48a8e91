import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CubeNet} from '../../../entities/Cube';
import {isSolved} from '../../../entities/Cube/model';
import {Button, Text} from '../../../shared/ui';
import {useConnection, useCubeStatus} from '../hooks/useConnection';
import {useStyles} from './LiveState.styles';

/** Fits a card on the narrowest phone. */
const NET_WIDTH = 248;

export function LiveState(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {markSolved} = useConnection();
  const cube = useCubeStatus('cube');

  return cube ? (
    <>
      <View style={styles.picture}>
        <CubeNet
          cube={cube}
          width={NET_WIDTH}
          label={t(
            `smartCube.picture.${isSolved(cube) ? 'solved' : 'unsolved'}`,
          )}
        />
      </View>
      <Text tone="muted" centered>
        {t('smartCube.outOfStep')}
      </Text>
      <Button
        kind="tonal"
        icon="check"
        label={t('smartCube.markSolved')}
        onPress={markSolved}
      />
    </>
  ) : null;
}
