const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite and the barcode decoder are WebAssembly on the web.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used rather than at start, which gets Billing on screen sooner.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
