/** A cube looks the same in either theme. */
const stickers = {
  white: '#FFFFFF',
  yellow: '#FFD91F',
  green: '#17B04B',
  blue: '#1766E8',
  red: '#DC1F2E',
  orange: '#FF8A14',
  /** A sticker that does not matter to the case shown. */
  blank: '#7C8594',
  outline: '#14181F',
};

export const lightColors = {
  background: '#F2F4F7',
  surface: '#FFFFFF',
  /** A well inside a card: a track, a key, a field. */
  sunken: '#E6EAF0',
  border: '#D5DAE2',
  outline: '#7C8594',
  text: '#14181F',
  muted: '#535D6C',
  primary: '#1F5FD6',
  onPrimary: '#FFFFFF',
  primarySoft: '#E3ECFD',
  success: '#11703A',
  successSoft: '#DFF4E6',
  warning: '#875000',
  warningSoft: '#FDF0D5',
  danger: '#B9232B',
  dangerSoft: '#FCE6E6',
  scrim: 'rgba(14, 17, 22, 0.5)',
  /** Grounds for `onPrimary` text. */
  phases: {
    cross: '#535D6C',
    f2l1: '#2A6BE0',
    f2l2: '#1F58C2',
    f2l3: '#18469C',
    f2l4: '#123677',
    oll: '#9A6200',
    pll: '#11703A',
  },
  stickers,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#0E1116',
  surface: '#1A1F27',
  sunken: '#282F3A',
  border: '#333B48',
  outline: '#7C8594',
  text: '#EDF0F5',
  muted: '#A3ADBC',
  primary: '#86B1FF',
  onPrimary: '#0A1A38',
  primarySoft: '#1D2F52',
  success: '#5FD58F',
  successSoft: '#143222',
  warning: '#F5BC5C',
  warningSoft: '#3A2C10',
  danger: '#FF9494',
  dangerSoft: '#421C1F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  phases: {
    cross: '#A3ADBC',
    f2l1: '#BDD4FF',
    f2l2: '#9FC1FF',
    f2l3: '#80ACFC',
    f2l4: '#6296F2',
    oll: '#F5BC5C',
    pll: '#5FD58F',
  },
  stickers,
};
