const tokens = require('./src/constants/tokens.json');

// ThemeView sets one CSS variable for each themed colour.
const themedColors = Object.fromEntries(
  Object.keys(tokens.colors.light).map((name) => [name, `var(--${name})`]),
);
const borderRadius = Object.fromEntries(
  Object.entries(tokens.radius).map(([name, radius]) => [name, `${radius}px`]),
);

module.exports = {
  content: { relative: true, files: ['./App.jsx', './src/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...tokens.colors.fixed, ...themedColors },
    extend: { borderRadius },
  },
};
