const { assertReleaseApiUrl } = require('./scripts/assertReleaseApiUrl');

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  if (isMetro && api.env('production')) assertReleaseApiUrl();

  return {
    presets: ['module:@react-native/babel-preset'],
    // The worklets plugin must come last.
    plugins: [['module:react-native-dotenv', { quiet: true }], 'react-native-worklets/plugin'],
  };
};
