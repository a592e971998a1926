export type Tone = 'primary' | 'pee' | 'poop' | 'accident' | 'night' | 'star' | 'danger';

const lightColors = {
  background: '#F2F5F1',
  surface: '#FCFEFB',
  surfaceMuted: '#E6EDE7',
  border: '#DDE5DE',
  borderStrong: '#7F9188',
  text: '#17231E',
  textMuted: '#54655D',
  onPrimary: '#FFFFFF',
  primary: '#3B6A58',
  pee: '#23659C',
  poop: '#85552A',
  accident: '#6A53A0',
  night: '#44559B',
  star: '#855C0B',
  danger: '#AE3829',
  heroStart: '#447563',
  heroEnd: '#2E5646',
  onHero: '#FFFFFF',
  heroTrack: '#FFFFFF38',
  gold: '#F2C86F',
  onGold: '#17231E',
  favorite: '#B9820F',
  switchOn: '#3B6A58',
  switchOff: '#A9B5AE',
  cloud: '#FCFEFB',
  hill: '#5E968073',
  snackbar: '#17231E',
  onSnackbar: '#EDF3EF',
  snackbarAction: '#A9DAC4',
  backdrop: '#0D12108C',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  softColors: Record<Tone, string>;
  shadows: { card: string; floating: string };
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    softColors: {
      primary: '#DCEBE2',
      pee: '#DFEDF9',
      poop: '#F5E8D7',
      accident: '#ECE6F8',
      night: '#E3E7F8',
      star: '#FBEFCB',
      danger: '#FBE5E0',
    },
    shadows: { card: '0 4px 14px #17231E0D', floating: '0 6px 18px #17231E38' },
  },
  dark: {
    scheme: 'dark',
    colors: {
      ...lightColors,
      background: '#0D1210',
      surface: '#161F1B',
      surfaceMuted: '#202D27',
      border: '#26352D',
      borderStrong: '#66796F',
      text: '#EDF3EF',
      textMuted: '#9FB2A8',
      onPrimary: '#0D1210',
      primary: '#8FC7AF',
      pee: '#8CC3F0',
      poop: '#E0B486',
      accident: '#C0AEEE',
      night: '#A9B6F2',
      star: '#F2C86F',
      danger: '#F29C8E',
      heroStart: '#28493C',
      heroEnd: '#1A3229',
      favorite: '#F2C86F',
      switchOn: '#5E9680',
      switchOff: '#3A4A42',
      cloud: '#3F5560',
      hill: '#5E968066',
      snackbar: '#2C3D35',
      backdrop: '#000000B3',
    },
    softColors: {
      primary: '#1E342B',
      pee: '#172B3B',
      poop: '#33271A',
      accident: '#29233D',
      night: '#1F2540',
      star: '#342A12',
      danger: '#3A1D19',
    },
    shadows: { card: '0 4px 14px #00000024', floating: '0 6px 18px #00000080' },
  },
};

export const spacing = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24, xxl: 32 } as const;
export const radii = { control: 16, card: 22, sheet: 28, pill: 999 } as const;
export const SCREEN_MARGIN = spacing.lg;
/** The margin of what floats over a screen: the tab bar, the quick-log bar and the snackbar. */
export const BAR_MARGIN = 12;
export const MIN_TOUCH_SIZE = 48;
