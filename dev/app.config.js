const { expo } = require('../app.json');

// The same app as the root's, whose files lie one folder up.
module.exports = { expo: JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../')) };
