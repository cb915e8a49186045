const light = {
  page: '#f7f3ea',
  card: '#fffefa',
  hairline: '#e2dbcb',
  /** The edge of a field or an outlined button: 3:1 against the page and a card. */
  outline: '#8c8373',
  text: '#1a1510',
  quiet: '#675f53',
  accentFill: '#ffa826',
  onAccent: '#1a1510',
  accent: '#8a5200',
  tint: '#fff0d6',
  good: '#1f6f35',
  late: '#b3291d',
  lateTint: '#fbe9e4',
  progress: '#2c5282',
  pressed: 'rgba(26, 21, 16, 0.1)',
  scrim: 'rgba(18, 16, 12, 0.55)',
  /** Scanners need dark on light, so a code keeps these in dark mode too. */
  codeInk: '#12100c',
  codePaper: '#ffffff',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: '#12100c',
  card: '#1f1c17',
  hairline: '#353027',
  outline: '#7d7566',
  text: '#f3efe6',
  quiet: '#a59d8f',
  accent: '#ffa826',
  tint: '#3d2e14',
  good: '#74c96c',
  late: '#ff7a6d',
  lateTint: '#3a1b16',
  progress: '#9bbfec',
  pressed: 'rgba(243, 239, 230, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

/** The colours that text and icons may take. */
export type Tone = 'text' | 'quiet' | 'accent' | 'good' | 'late' | 'progress' | 'onAccent' | 'page';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 12, lg: 16, xl: 22, round: 999 } as const;

export const size = {
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  control: 48,
  mainAction: 56,
  /** Forms and lists stop growing here on a tablet. */
  column: 720,
  panel: 480,
  rail: 100,
} as const;

/** Grounds for a dish with no photo. Each keeps a contrast of 3 with the light drawing on it. */
export const dishGrounds = ['#a6522c', '#b8691f', '#74813f', '#a37c1c', '#8c4a4f', '#4f7a6b'];
