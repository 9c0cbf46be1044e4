const { expo } = require('../app.json');

// The release configuration, plus the browser preview. Plugins apply only to native builds.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: `../${expo.icon}`,
  android: { package: expo.android.package },
  plugins: [],
};
