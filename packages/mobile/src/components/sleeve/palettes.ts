export interface Palette {
  background: string;
  shade: string;
  accent: string;
  paper: string;
}

/** Four-ink schemes, muted like the offset printing of old singles. */
export const PALETTES: Palette[] = [
  { background: '#a8503a', shade: '#642b24', accent: '#e3a857', paper: '#f3e5c8' },
  { background: '#34506f', shade: '#1d2f47', accent: '#d98a63', paper: '#ede3cd' },
  { background: '#3f7270', shade: '#224547', accent: '#e0b15f', paper: '#f0e8d0' },
  { background: '#b98a3c', shade: '#5f4020', accent: '#b5482f', paper: '#f6ebcf' },
  { background: '#74465c', shade: '#43283a', accent: '#dd9a86', paper: '#f2e2d5' },
  { background: '#66764a', shade: '#37452d', accent: '#dcb45c', paper: '#f1ead0' },
  { background: '#b56f6a', shade: '#643a44', accent: '#ecc48d', paper: '#f7e9da' },
  { background: '#62869b', shade: '#2d4a5e', accent: '#d9705a', paper: '#f1ebdb' },
  { background: '#7d3038', shade: '#461b24', accent: '#cfa25a', paper: '#efe0c6' },
  { background: '#55527d', shade: '#2f2d4f', accent: '#e0a470', paper: '#eee4d6' },
  { background: '#bd7040', shade: '#2f4a4c', accent: '#ecc16f', paper: '#f6e8cd' },
];
