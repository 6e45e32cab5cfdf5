const { expo } = require('../mobile/app.json');

// The app's configuration names its files from its own folder.
const app = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../mobile/'));

/** The same app under another name, so that a phone can hold it beside the release. */
module.exports = {
  ...app,
  name: `${app.name} Dev`,
  slug: `${app.slug}-dev`,
  platforms: [...app.platforms, 'web'],
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
  web: { name: app.name, bundler: 'metro', output: 'single', favicon: app.icon },
};
