const { firebaseFiles } = require("./scripts/phone/firebaseFiles");

// Firebase's native code stops the build, or the app at launch, when it has no config files.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: firebaseFiles()
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
