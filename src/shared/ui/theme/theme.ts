import {darkColors, lightColors, type Colors} from './colors';
import {fonts, typography} from './typography';

const shape = {
  fonts,
  typography,
  space: {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32},
  radius: {sm: 8, md: 12, lg: 16, round: 999},
  /** The least height and width of anything that can be tapped. */
  touchSize: 44,
  contentWidth: 640,
  disabledOpacity: 0.4,
};

export type Theme = typeof shape & {dark: boolean; colors: Colors};

export const lightTheme: Theme = {...shape, dark: false, colors: lightColors};
export const darkTheme: Theme = {...shape, dark: true, colors: darkColors};
