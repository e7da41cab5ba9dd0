export type ColorScheme = 'dark' | 'light';

/** The meaning of a colour. Each role has a text colour and a tint to put it on. */
export type ColorRole =
  'accent' | 'success' | 'danger' | 'warning' | 'info' | 'neutral';

const darkPalette = {
  canvas: '#000000',
  card: '#1A1A1A',
  control: '#2A2A2A',
  divider: '#2A2E2E',
  outline: '#3A4040',
  text: '#F5F7F8',
  neutral: '#B8BEC5',
  muted: '#969CA3',
  primary: '#D2F34B',
  onPrimary: '#12180A',
  accent: '#D2F34B',
  success: '#63CC5A',
  onSuccess: '#06170A',
  danger: '#F27C82',
  onDanger: '#2A0507',
  warning: '#F0A04E',
  info: '#7DB8FF',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  canvas: '#F4F4F6',
  card: '#FFFFFF',
  control: '#EAEAEE',
  divider: '#E2E2E8',
  outline: '#C9C9D2',
  text: '#111114',
  neutral: '#50505A',
  muted: '#63636E',
  primary: '#CBEE3F',
  onPrimary: '#12180A',
  accent: '#4A6408',
  success: '#2A6B1E',
  onSuccess: '#FFFFFF',
  danger: '#B3242C',
  onDanger: '#FFFFFF',
  warning: '#8F5200',
  info: '#1B5CB3',
};

export const palettes: Record<ColorScheme, Palette> = {
  dark: darkPalette,
  light: lightPalette,
};

/** Colours that are the same in both schemes. */
export const fixedColors = {
  paper: '#FFFFFF',
  ink: '#111114',
  paperRule: '#C9C9D2',
  scrim: '#000000A6',
};

// 16% and 10% as a hexadecimal alpha channel.
const TINT_ALPHA: Record<ColorScheme, string> = { dark: '29', light: '1A' };

export function getTint(scheme: ColorScheme, role: ColorRole): string {
  return palettes[scheme][role] + TINT_ALPHA[scheme];
}
