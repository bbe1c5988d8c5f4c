/** Design tokens in px. tailwind.config.js turns each into a class, such as `bg-card`. */
export const COLORS = {
  page: '#050505',
  bar: '#0a0a0a',
  card: '#111111',
  input: '#191919',
  divider: '#1e1e1e',
  frame: '#272727',
  /** The border of anything pressable. */
  control: '#777777',
  primary: '#ffffff',
  content: '#e8e8e8',
  secondary: '#b8b8b8',
  inverse: '#000000',
  memory: '#d6aa6a',
  error: '#fca5a5',
} as const;

export type TextColor = 'primary' | 'content' | 'secondary' | 'inverse' | 'memory' | 'error';

export const FONT_FAMILIES = {
  regular: 'BIZUDPGothic_400Regular',
  strong: 'BIZUDPGothic_700Bold',
} as const;

export const LINE_HEIGHT_RATIO = 1.5;
const STORY_LINE_HEIGHT_RATIO = 1.8;

/**
 * `large` and `xlarge` are the app's own text sizes. The system's font scale multiplies them up
 * to `max`, the size at which a word still fits on a 320 px screen.
 */
export const FONT_SIZES = {
  display: { large: 64, xlarge: 64, max: 64 },
  title: { large: 30, xlarge: 36, max: 42 },
  heading: { large: 22, xlarge: 26, max: 40 },
  body: { large: 20, xlarge: 24, max: 40 },
  /** Text to be read aloud. */
  story: { large: 20, xlarge: 24, max: 40 },
  caption: { large: 18, xlarge: 21, max: 36 },
  label: { large: 20, xlarge: 24, max: 34 },
  /** Text in bars that do not scroll. */
  toolbar: { large: 18, xlarge: 20, max: 22 },
  /** The word beneath an icon. */
  tab: { large: 16, xlarge: 16, max: 16 },
  person: { large: 32, xlarge: 36, max: 40 },
} as const;

export type TextVariant = keyof typeof FONT_SIZES;

export function getLineHeight(variant: string, fontSize: number): number {
  return fontSize * (variant === 'story' ? STORY_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO);
}

export const SIZES = { gutter: 16, target: 56, 'person-target': 96, dialog: 440 } as const;

export const RADII = { sleeve: 8, card: 10, dialog: 14, pill: 30, full: 9999 } as const;
