module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must come last.
  plugins: ['module:react-native-dotenv', 'react-native-worklets/plugin'],
};
