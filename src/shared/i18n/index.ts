export {createI18n} from './createI18n';
export {
  bestLanguage,
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from './languages';
export {useFormats} from './useFormats';
