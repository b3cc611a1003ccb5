const path = require('node:path');

module.exports = function createBabelConfig(api, projectDirectory = __dirname) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      ['inline-import', { extensions: ['.sql'] }],
      [
        'react-native-unistyles/plugin',
        { root: path.relative(projectDirectory, path.join(__dirname, 'src')) },
      ],
    ],
  };
};
