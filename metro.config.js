const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Inline requires evaluate a module on first use, so a launch skips the screens that stay closed.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Metro's cache key omits the environment, so a build would keep an earlier inlined address.
config.cacheVersion = `coachUrl=${process.env.EXPO_PUBLIC_COACH_URL ?? ''}`;

module.exports = config;
