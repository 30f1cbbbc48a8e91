import {writeFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {lightColors} from '../src/shared/ui/theme/colors';
import {chromiumOptions} from '../test/browser/chromium';

const DRAWABLES = 'android/app/src/main/res/drawable';
const IOS_IMAGES = 'ios/Turnsplit/Images.xcassets';
/** Android's adaptive icon: a 108 canvas, of which the middle 72 shows. */
const CANVAS = 108;
const SHOWN = 72;
const ROUNDED = 16;
const STICKER = 11.5;
const PITCH = 13.5;
const CORNER = 2.5;
const TURN = 7;

function sticker(column: number, row: number): string {
  const shift = row === -1 ? 0.6 * TURN : -0.4 * TURN;
  const left = (CANVAS - STICKER) / 2 + column * PITCH + shift;
  const top = (CANVAS - STICKER) / 2 + row * PITCH;
  const side = STICKER - 2 * CORNER;
  const arc = (x: number, y: number): string =>
    `a${CORNER},${CORNER} 0 0 1 ${x * CORNER},${y * CORNER}`;
  return [
    `M${(left + CORNER).toFixed(2)},${top}`,
    `h${side}${arc(1, 1)}v${side}${arc(-1, 1)}`,
    `h${-side}${arc(-1, -1)}v${-side}${arc(1, -1)}z`,
  ].join('');
}

/** A cube's face with its top layer caught in the middle of a turn. */
const layers = [-1, 0, 1].map(row => ({
  path: [-1, 0, 1].map(column => sticker(column, row)).join(' '),
  fill: lightColors.stickers[row === -1 ? 'yellow' : 'white'],
}));

function svg(size: number, cornerRadius: number): string {
  const inset = (CANVAS - SHOWN) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${SHOWN} ${SHOWN}">`,
    `  <rect width="${SHOWN}" height="${SHOWN}" rx="${cornerRadius}" fill="${lightColors.primary}"/>`,
    ...layers.map(
      ({path, fill}) =>
        `  <path transform="translate(${-inset} ${-inset})" fill="${fill}" d="${path}"/>`,
    ),
    '</svg>\n',
  ].join('\n');
}

function vectorDrawable(sizeDp: number, shown: number): string {
  const inset = (CANVAS - shown) / 2;
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${sizeDp}dp" android:height="${sizeDp}dp"`,
    `    android:viewportWidth="${shown}" android:viewportHeight="${shown}">`,
    `    <group android:translateX="${-inset}" android:translateY="${-inset}">`,
    ...layers.map(
      ({path, fill}) =>
        `        <path android:fillColor="${fill}" android:pathData="${path}" />`,
    ),
    '    </group>',
    '</vector>\n',
  ].join('\n');
}

async function main(): Promise<void> {
  writeFileSync(`${DRAWABLES}/mark.xml`, vectorDrawable(CANVAS, CANVAS));
  writeFileSync(`${DRAWABLES}/notification_icon.xml`, vectorDrawable(24, 50));
  writeFileSync(
    `${IOS_IMAGES}/LaunchIcon.imageset/icon.svg`,
    svg(120, ROUNDED),
  );

  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const [path, size, cornerRadius] of [
    [`${IOS_IMAGES}/AppIcon.appiconset/icon.png`, 1024, 0],
    ['assets/icon.png', 216, ROUNDED],
  ] as const) {
    await page.setContent(svg(size, cornerRadius));
    // The App Store refuses an icon with an alpha channel.
    await page
      .locator('svg')
      .screenshot({path, omitBackground: cornerRadius > 0});
  }
  await browser.close();
}

main();
