// Adds to app.json what depends on the environment of the build.
module.exports = ({ config }) => {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return config;

  // Google's sign-in page returns to the app through the reversed client id.
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  const googlePlugin = ['@react-native-google-signin/google-signin', { iosUrlScheme }];
  return { ...config, plugins: [...config.plugins, googlePlugin] };
};
