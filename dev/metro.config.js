const path = require('node:path');
const config = require('../metro.config');

module.exports = { ...config, watchFolders: [path.dirname(require.resolve('../package.json'))] };
