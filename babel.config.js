module.exports = function getBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Drizzle's generated migration index imports the .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
