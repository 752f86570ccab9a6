const { isFirebaseConfigured } = require('./firebaseConfig');

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: isFirebaseConfigured
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
