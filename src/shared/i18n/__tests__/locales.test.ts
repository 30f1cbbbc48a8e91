import {textsOf} from '../../../../test/support/textsOf';
import {bestLanguage} from '../languages';
import {LOCALES} from '../locales';

function placeholdersOf(texts: object) {
  return Object.fromEntries(
    [...textsOf(texts)].map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );
}

test.each(['es', 'pt', 'de'] as const)(
  '%s has every text, with its placeholders',
  language => {
    expect(placeholdersOf(LOCALES[language])).toEqual(
      placeholdersOf(LOCALES.en),
    );
  },
);

test('the default is the first of the phone’s languages that the app speaks', () => {
  expect(bestLanguage(['fr-FR', 'pt-BR', 'en-US'])).toBe('pt');
  expect(bestLanguage(['ja'])).toBe('en');
});
