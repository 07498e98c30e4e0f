const palette = require('./palette.json');

// `LookScope` sets these variables to the light or the dark colours.
const themed = Object.keys(palette.light).map((name) => [name, `var(--${name})`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...palette.fixed, ...Object.fromEntries(themed) },
    extend: {
      borderRadius: { control: '16px', panel: '24px', hero: '32px' },
      maxWidth: { column: '560px', form: '760px', console: '1200px' },
    },
  },
};
