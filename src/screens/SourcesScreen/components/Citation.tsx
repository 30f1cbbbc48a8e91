import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import type {Source} from '../../../entities/Scope/model';
import {Tappable, Text, useToast} from '../../../shared/ui';

export function Citation({source}: {source: Source}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const {authors, year, title, publication, doi} = source;

  function openDoi(): void {
    Linking.openURL(`https://doi.org/${doi}`).catch(() =>
      toast(t('sources.openFailed')),
    );
  }

  return (
    <View testID="citation">
      <Text>{title}</Text>
      <Text variant="caption" tone="muted">
        {`${authors} (${year}). ${publication}.`}
      </Text>
      {doi && (
        <Tappable role="link" onPress={openDoi}>
          <Text variant="label" tone="primary">{`doi:${doi}`}</Text>
        </Tappable>
      )}
    </View>
  );
}
