const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// By default only workspaces are watched, and the app's source is in the root project.
config.watchFolders = [path.join(__dirname, '..')];
// The browser preview runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// As in the root config, so that modules load in the order of a release build.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: '../global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
