const { existsSync } = require('node:fs');
const path = require('node:path');

const googleServicesFiles = {
  android: './google-services.json',
  ios: './GoogleService-Info.plist',
};

// Firebase's plugins and native modules fail without these files, so all of it depends on them.
const isFirebaseConfigured = Object.values(googleServicesFiles).every((file) =>
  existsSync(path.join(__dirname, file)),
);

module.exports = { googleServicesFiles, isFirebaseConfigured };
