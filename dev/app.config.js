const { name, slug, version, orientation, userInterfaceStyle } = require('../app.config');

// The dev entry runs in Expo Go or a browser, where the native build settings do not apply.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
