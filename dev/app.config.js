const { createAppConfig } = require('../app.config');

module.exports = { ...createAppConfig('..'), platforms: ['ios', 'android', 'web'] };
