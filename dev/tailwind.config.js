const root = require('../tailwind.config');

module.exports = {
  ...root,
  content: [...root.content.map((glob) => `.${glob}`), './app/**/*.tsx'],
};
