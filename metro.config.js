const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);

// Keeps Metro from crawling the server's virtualenv and generated output.
config.resolver.blockList = [
  config.resolver.blockList,
  ['server', 'output'].map((name) => new RegExp(`^${RegExp.escape(path.join(__dirname, name))}`)),
].flat();

module.exports = config;
