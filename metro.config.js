const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo runs in the folder of the project that it builds, so this serves any entry point.
const config = getDefaultConfig(process.cwd());

// The QR decoder that browsers need ships with the app.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: require.resolve('./global.css'), inlineRem: 16 });
