export const LANGUAGES = ['en', 'es', 'pt', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  de: 'Deutsch',
};

/** The first of the phone's language tags that the app speaks. */
export function bestLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return spoken[0] ?? 'en';
}
