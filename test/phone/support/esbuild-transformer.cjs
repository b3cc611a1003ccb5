const { transformSync } = require('esbuild');

/** A Jest transformer for standard JavaScript, which needs none of Babel's plugins. */
module.exports = {
  process(source, _path, { transformerConfig }) {
    const { code } = transformSync(source, {
      format: 'cjs',
      loader: 'jsx',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
    });
    return { code };
  },
};
