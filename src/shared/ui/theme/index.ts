export type {Theme} from './theme';
export {Themed} from './Themed';
export {fonts} from './typography';
export {themedStyles, useTheme} from './useTheme';
