const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: [...expo.platforms, 'web'],
  // A development build applies the served value, not the one that it was built with.
  userInterfaceStyle: expo.userInterfaceStyle,
  // Expo's `i` and `a` keys open the development build by these identifiers.
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { output: 'single', favicon: '../assets/images/icon.png' },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
