import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES, LANGUAGES, useFormats} from '../../../shared/i18n';
import {Segmented} from '../../../shared/ui';
import {useChangeSetting} from '../hooks/useSettings';

export function LanguagePicker(): ReactElement {
  const {t} = useTranslation();
  const change = useChangeSetting();
  return (
    <Segmented
      paired
      label={t('settings.language')}
      value={useFormats().language}
      onChange={language => change('language', language)}
      options={LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
    />
  );
}
