export const colors = {
  page: '#fff3f4',
  card: '#ffffff',
  field: '#fff9f9',
  action: '#ab1e24',
  onAction: '#ffffff',
  heading: '#7a181d',
  body: '#4f1c20',
  quiet: '#7d4a4f',
  border: '#e8c3c4',
  fieldBorder: '#b07c80',
  chip: '#f9ebec',
  drawer: '#7f1b21',
  drawerBorder: '#b8666b',
  scrim: 'rgba(40, 8, 10, 0.5)',
} as const;

/** `ink` is for text and icons, on `fill` or on white; `line` is the outline. */
export interface Tint {
  ink: string;
  fill: string;
  line: string;
}

export const tints = {
  done: { ink: '#17603a', fill: '#e3f4e9', line: '#a9d8ba' },
  waiting: { ink: '#7a4a00', fill: '#fff1d1', line: '#ecc877' },
  moving: { ink: '#174e91', fill: '#e4effc', line: '#abc9ee' },
  closed: { ink: '#524b4c', fill: '#efebeb', line: '#d2caca' },
  trouble: { ink: '#a3141b', fill: '#fde4e4', line: '#efa5a7' },
} as const satisfies Record<string, Tint>;
export type Tone = keyof typeof tints;

/** `solid` is for bars and dots. */
export const fodderTints = {
  green: { ink: '#2c5e14', fill: '#e7f4d8', line: '#b5d894', solid: '#4a8a26' },
  dry: { ink: '#6b4e06', fill: '#faefc8', line: '#e2c76f', solid: '#b3860f' },
} as const;

export const radius = {
  card: 22,
  header: 18,
  control: 14,
  tile: 10,
  pill: 999,
} as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  between: 14,
  card: 18,
  page: 20,
} as const;

export const sizes = {
  target: 48,
  control: 52,
  header: 72,
  drawer: 280,
  dialog: 420,
  page: 720,
  widePage: 1200,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export const fonts = {
  latin: { regular: 'Manrope_400Regular', bold: 'Manrope_700Bold' },
  gujarati: {
    regular: 'NotoSansGujarati_400Regular',
    bold: 'NotoSansGujarati_700Bold',
  },
} as const;

/** Gujarati lines are taller, for the marks above and below its letters. */
export const typeScale = {
  figure: {
    size: 30,
    latin: 36,
    gujarati: 44,
    bold: true,
    color: colors.heading,
  },
  title: {
    size: 24,
    latin: 30,
    gujarati: 38,
    bold: true,
    color: colors.heading,
  },
  section: {
    size: 18,
    latin: 24,
    gujarati: 28,
    bold: true,
    color: colors.heading,
  },
  body: { size: 15, latin: 21, gujarati: 25, bold: false, color: colors.body },
  caption: {
    size: 13,
    latin: 18,
    gujarati: 21,
    bold: false,
    color: colors.quiet,
  },
} as const;
export type TextVariant = keyof typeof typeScale;
