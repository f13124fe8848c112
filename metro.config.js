const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A module is evaluated on first use, which keeps unopened screens off the launch path.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: false,
});
