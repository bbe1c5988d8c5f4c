import { expect, test } from 'vitest';
import { COLORS } from './theme';

/** WCAG's relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['primary', 'content', 'secondary', 'memory', 'error'] as const)(
  '%s text has 7:1 contrast on the lightest surface',
  (color) => {
    const contrast = (getLuminance(COLORS[color]) + 0.05) / (getLuminance(COLORS.input) + 0.05);
    expect(contrast).toBeGreaterThanOrEqual(7);
  },
);
