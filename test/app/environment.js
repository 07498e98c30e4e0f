const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
