// Plain JavaScript: both the app config and autolinking read this, and the second cannot load TypeScript.
const fs = require("node:fs");

function existing(setting, usualName) {
  const named = process.env[setting];
  if (named && !fs.existsSync(named)) throw new Error(`${setting} names ${named}, which does not exist.`);
  return named || (fs.existsSync(usualName) ? usualName : undefined);
}

/** Firebase's two config files, or null with neither. Its config plugin works on both platforms at once. */
exports.firebaseFiles = () => {
  const android = existing("GOOGLE_SERVICES_JSON", "./google-services.json");
  const ios = existing("GOOGLE_SERVICE_INFO_PLIST", "./GoogleService-Info.plist");
  if (android && ios) return { android, ios };
  if (!android && !ios) return null;
  throw new Error(
    "Crash reports need both google-services.json and GoogleService-Info.plist. Supply both, or neither.",
  );
};
