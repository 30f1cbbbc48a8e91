import {expect, test, type Page} from '@playwright/test';
import {LANGUAGES} from '../../src/shared/i18n/languages';
import {LOCALES} from '../../src/shared/i18n/locales';
import {textsOf} from '../support/textsOf';
import {expectAccessible, goBack, inFront, openApp, openSettings} from './app';
import {prepareTour, TOUR} from './tour';

test.describe.configure({timeout: 300000});

async function onEveryScreen(
  page: Page,
  check: (screen: string) => Promise<void>,
) {
  await prepareTour(page);
  for (const {tap, shows, screen} of TOUR) {
    await inFront(page, tap).first().click();
    if (screen && shows) {
      await expect(inFront(page, shows).first()).toBeVisible();
      await test.step(screen, () => check(screen));
    }
  }
}

/** Every piece of text in the page, and every label for screen readers. */
function wordsIn(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('#root *')].flatMap(element => [
      element.ariaLabel ?? '',
      element.childElementCount === 0 ? element.textContent! : '',
    ]),
  );
}

/** Text that is cut off or leaves the screen, and controls too small to tap. */
function flawsIn(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('#root *:not([aria-hidden=true] *)')].flatMap(
      element => {
        const {width, height, left, right} = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.textContent;
        if (width === 0) {
          return [];
        }
        if (
          element.matches(
            '[role=button], [role=radio], [role=tab], [role=link]',
          )
        ) {
          return Math.min(width, height) < 43.5 ? `too small: ${name}` : [];
        }
        const isCut =
          element.scrollWidth > element.clientWidth + 1 ||
          left < -1 ||
          right > window.innerWidth + 1;
        return element.matches('div[dir]') && isCut ? `cut off: ${name}` : [];
      },
    ),
  );
}

test('check 12: Language', async ({page}) => {
  const german = textsOf(LOCALES.de);
  const germanTexts = new Set(german.values());
  const foreign = [...textsOf(LOCALES.en)]
    .flat()
    .filter(text => !germanTexts.has(text));
  const scope = [
    ...textsOf(LOCALES.de.scope.covers),
    ...textsOf(LOCALES.de.scope.noClaims),
  ];

  async function expectGerman(screen: string) {
    const words = await wordsIn(page);
    expect(words.filter(text => foreign.includes(text))).toEqual([]);
    expect(words.some(text => germanTexts.has(text))).toBe(true);
    if (screen === 'Scope' || screen === 'Onboarding') {
      expect(words).toEqual(
        expect.arrayContaining(scope.map(([, text]) => text)),
      );
    }
  }

  await page.goto('/');
  await page.getByRole('radio', {name: 'Deutsch'}).click();
  await expect(page.getByText('Ohne Konto fortfahren')).toBeVisible();
  await expectGerman('Onboarding');

  await openApp(page, {language: 'en'});
  await openSettings(page);
  await page.getByRole('radio', {name: 'Deutsch'}).click();
  await goBack(page);
  await onEveryScreen(page, expectGerman);
});

LANGUAGES.forEach((language, at) => {
  const theme = at % 2 ? 'dark' : 'light';

  test(`every screen fits 320 pt and is accessible: ${language}, ${theme}`, async ({
    page,
  }) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await page.setViewportSize({width: 320, height: 568});
    await openApp(page, {language, theme});
    await onEveryScreen(page, async () => {
      expect.soft(await flawsIn(page)).toEqual([]);
      await expectAccessible(page);
    });
    expect(errors).toEqual([]);
  });
});
