const palette = require('./palette.json');

// `LookScope` sets these variables to the light or the dark colours.
const themed = Object.keys(palette.light).map((name) => [name, `var(--${name})`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Tailwind's reset paints placeholders in gray 400, whose default is too faint to read.
    colors: { ...palette.fixed, ...Object.fromEntries(themed), gray: { 400: 'var(--muted)' } },
    extend: {
      borderRadius: { control: '16px', panel: '24px', hero: '32px' },
      maxWidth: { column: '560px', form: '760px', console: '1200px' },
    },
  },
};
