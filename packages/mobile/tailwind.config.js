const path = require('node:path');
const theme = require('./src/theme');

function mapValues(record, transform) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

function formatPixels(value) {
  return `${value}px`;
}

// NativeWind's rem is 14 px on phones, so Tailwind's 4 px scale is restated in px.
const spacing = Object.fromEntries(
  Array.from({ length: 129 }, (_, index) => [index / 2, formatPixels(index * 2)]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...theme.COLORS, transparent: 'transparent' },
    fontFamily: theme.FONT_FAMILIES,
    spacing: { ...spacing, px: '1px', ...mapValues(theme.SIZES, formatPixels) },
    borderRadius: mapValues(theme.RADII, formatPixels),
  },
};
