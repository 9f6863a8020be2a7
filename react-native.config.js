const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasIosFirebaseConfig = existsSync(join(__dirname, 'ios', 'GoogleService-Info.plist'));

module.exports = {
  // The Crashlytics build phase uploads debug symbols, and fails without GoogleService-Info.plist.
  dependencies: hasIosFirebaseConfig
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
