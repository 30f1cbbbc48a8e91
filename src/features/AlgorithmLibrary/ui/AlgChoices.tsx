import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CaseProgress, UserAlg} from '../../../entities/Algorithm/model';
import {countStm, parseMoves} from '../../../entities/Cube/model';
import {useWrite} from '../../../shared/api';
import {Icon, IconButton, Tappable, Text, useToast} from '../../../shared/ui';
import {chooseAlg, removeAlg, restoreAlg} from '../model';
import {useStyles} from './AlgChoices.styles';

/** The standard algorithm and the user's own, one of which is primary. */
export function AlgChoices({progress}: {progress: CaseProgress}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const write = useWrite();
  const toast = useToast();
  const {algCase, ownAlgs, primaryAlg} = progress;

  async function remove(row: UserAlg): Promise<void> {
    if (await write(tx => removeAlg(tx, row))) {
      toast(t('algorithms.removed'), {
        label: t('common.undo'),
        onPress: () => write(tx => restoreAlg(tx, row)),
      });
    }
  }

  function choice(alg: string, own?: UserAlg): ReactElement {
    const isPrimary = alg === primaryAlg;
    const parsed = parseMoves(alg);
    const facts = [
      t(own ? 'algorithms.own' : 'algorithms.standard'),
      parsed.ok && t('algorithms.moves', {count: countStm(parsed.moves)}),
      isPrimary && t('algorithms.primary'),
    ];
    return (
      <View key={own?.id ?? algCase.id} style={styles.line}>
        <Tappable
          role="radio"
          aria-checked={isPrimary}
          style={[styles.line, styles.choice]}
          onPress={() => write(tx => chooseAlg(tx, algCase, alg))}>
          <Icon
            name={isPrimary ? 'radiobox-marked' : 'radiobox-blank'}
            tone={isPrimary ? 'primary' : 'muted'}
          />
          <View style={styles.words}>
            <Text variant="monoLarge">{alg}</Text>
            <Text variant="caption" tone="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </Tappable>
        {own && (
          <IconButton
            icon="delete-outline"
            label={t('algorithms.remove', {alg})}
            onPress={() => remove(own)}
          />
        )}
      </View>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('algorithms.primary')}
      style={styles.list}>
      {choice(algCase.defaultAlg)}
      {ownAlgs.map(row => choice(row.alg, row))}
    </View>
  );
}
