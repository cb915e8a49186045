const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug ids that tie a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// The console serves its own QR decoder instead of loading one from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
