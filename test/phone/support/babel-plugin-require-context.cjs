/** Replaces `require.context(directory)` with the function that Metro would generate. */
module.exports = function transformRequireContext({ template }) {
  return {
    visitor: {
      CallExpression(call) {
        if (!call.get('callee').matchesPattern('require.context')) return;
        const directory = call.node.arguments[0];
        // The directory is listed at run time, so that Jest's transform cache cannot hide a route.
        call.replaceWith(template.expression.ast`((directory) =>
          Object.assign((key) => require(directory + '/' + key), {
            keys: () =>
              require('node:fs')
                .globSync('**/*.tsx', { cwd: directory })
                .map((name) => './' + name),
          }))(__dirname + '/' + ${directory})`);
      },
    },
  };
};
