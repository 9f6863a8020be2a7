const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // The server's virtual environment has thousands of files that Metro would otherwise watch.
  resolver: { blockList: [defaultConfig.resolver.blockList, /[/\\]\.venv[/\\]/].flat() },
});
