export type Tone = 'neutral' | 'info' | 'warning' | 'danger' | 'success';

interface ToneColors {
  /** Text and icons, on `background` or on a card. */
  foreground: string;
  background: string;
  border: string;
  /** Map pins, chart bars and indicator dots. Never text. */
  solid: string;
}

export interface GradientStop {
  offset: number;
  color: string;
}

const lightColors = {
  /** Fill of the main action. Text and icons in the brand color use `accent`. */
  primary: '#0066B2',
  onPrimary: '#FFFFFF',
  accent: '#0066B2',
  accentTint: '#E6F4FF',
  accentBorder: '#99D3FF',
  destructive: '#CF1322',
  brandHighlight: '#FFC83D',
  /** The road in charts. */
  asphalt: '#414D5E',

  background: '#F5F6F8',
  backgroundGlow: '#D2E0F0',
  card: '#FFFFFFB8',
  cardBorder: '#FFFFFF',
  /** Opaque fill of sheets, dialogs, toasts and bottom bars. */
  surface: '#FFFFFF',
  divider: '#10182814',
  scrim: '#10182880',
  skeleton: '#1018281A',

  heading: '#181B1F',
  text: '#20242A',
  textSecondary: '#5B5F66',
  placeholder: '#5B5F66',
  inputFill: '#F4F5F7',
  border: '#858D9A',

  onSummary: '#FFFFFF',
  summaryTile: '#002B4D47',
  summaryTileBorder: '#FFFFFF2E',

  /** Identical in both themes: the backdrop of photos, and controls drawn over them. */
  mediaBackground: '#000000',
  mediaScrim: '#000000A6',
  onMedia: '#FFFFFF',
  /** Identical in both themes: signatures and previews of printed pages. */
  paper: '#FFFFFF',
  ink: '#181B1F',
};

export type ColorName = keyof typeof lightColors;

interface Palette {
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
  gradients: Record<'background' | 'summary', GradientStop[]>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'raised' | 'primary', string>;
}

export const lightPalette: Palette = {
  colors: lightColors,
  tones: {
    neutral: {foreground: '#475467', background: '#F1F3F5', border: '#D5DAE1', solid: '#667085'},
    info: {foreground: '#0066B2', background: '#E6F4FF', border: '#99D3FF', solid: '#0A74C6'},
    warning: {foreground: '#92400E', background: '#FEF3C7', border: '#F5D77A', solid: '#D97706'},
    danger: {foreground: '#C41220', background: '#FFF2F0', border: '#FFC4BD', solid: '#DC2626'},
    success: {foreground: '#166534', background: '#DCFCE7', border: '#9BE3B4', solid: '#16A34A'},
  },
  gradients: {
    background: [
      {offset: 0, color: '#E2E9F2'},
      {offset: 0.34, color: '#F5F6F8'},
      {offset: 1, color: '#EDF4EC'},
    ],
    summary: [
      {offset: 0, color: '#0A74C6'},
      {offset: 0.45, color: '#0066B2'},
      {offset: 1, color: '#014A82'},
    ],
  },
  shadows: {
    card: '0px 1px 2px #1018280D, 0px 6px 18px #1018280D',
    raised: '0px 2px 6px #10182814, 0px 10px 30px #10182824',
    primary: '0px 8px 18px #003C6E40',
  },
};

export const darkPalette: Palette = {
  colors: {
    ...lightColors,
    primary: '#1273C7',
    accent: '#7CC2FF',
    accentTint: '#12304B',
    accentBorder: '#2A5F8F',
    destructive: '#C9303A',

    background: '#0E141B',
    backgroundGlow: '#15304D',
    card: '#FFFFFF0F',
    cardBorder: '#FFFFFF14',
    surface: '#1A222D',
    divider: '#FFFFFF1A',
    scrim: '#000000A6',
    skeleton: '#FFFFFF1F',

    heading: '#F5F7FA',
    text: '#E4E8EE',
    textSecondary: '#A7B1BF',
    placeholder: '#9AA5B4',
    inputFill: '#111821',
    border: '#7D8A9D',
  },
  tones: {
    neutral: {foreground: '#C5CDD8', background: '#2A3340', border: '#414D5E', solid: '#8B97A8'},
    info: {foreground: '#7CC2FF', background: '#12304B', border: '#2A5F8F', solid: '#3D9BEA'},
    warning: {foreground: '#FCD34D', background: '#3B2D0E', border: '#6B5117', solid: '#F59E0B'},
    danger: {foreground: '#FFA39E', background: '#421A1D', border: '#7A2E33', solid: '#F05252'},
    success: {foreground: '#86EFAC', background: '#12351F', border: '#22603A', solid: '#22C55E'},
  },
  gradients: {
    background: [
      {offset: 0, color: '#111C2A'},
      {offset: 0.34, color: '#0E141B'},
      {offset: 1, color: '#0E1814'},
    ],
    summary: [
      {offset: 0, color: '#0F68B0'},
      {offset: 0.45, color: '#0A5594'},
      {offset: 1, color: '#073A66'},
    ],
  },
  shadows: {
    card: '0px 1px 2px #00000033',
    raised: '0px 2px 6px #00000052, 0px 10px 30px #00000066',
    primary: '0px 8px 18px #00000059',
  },
};
