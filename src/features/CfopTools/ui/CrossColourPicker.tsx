import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sticker} from '../../../entities/Cube';
import {COLOURS} from '../../../entities/Cube/model';
import {Tappable, Text} from '../../../shared/ui';
import {useCrossColour} from '../hooks/useCrossColour';
import {useStyles} from './CrossColourPicker.styles';

export function CrossColourPicker(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [chosen, choose] = useCrossColour();

  return (
    <View role="radiogroup" aria-label={t('cfop.colour')} style={styles.picker}>
      <Text aria-hidden variant="caption" tone="muted" style={styles.label}>
        {t('cfop.colour')}
      </Text>
      {COLOURS.map(colour => (
        <Tappable
          key={colour}
          role="radio"
          aria-checked={colour === chosen}
          style={[styles.option, colour === chosen && styles.chosen]}
          onPress={() => choose(colour)}>
          <Sticker colour={colour} />
          <Text variant="caption">{t(`cube.colours.${colour}`)}</Text>
        </Tappable>
      ))}
    </View>
  );
}
