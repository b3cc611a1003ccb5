const createBabelConfig = require('../babel.config.cjs');

module.exports = (api) => createBabelConfig(api, __dirname);
