/** A Babel plugin that gives Jest what Metro provides: `require.context` and `import()`. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      const [first, ...rest] = call.node.arguments;
      if (call.get('callee').isImport()) {
        call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${first}))`);
      } else if (call.get('callee').matchesPattern('require.context')) {
        call.replaceWith(template.expression.ast`
          require('expo-router/build/testing-library/require-context-ponyfill').default(
            require('node:path').resolve(__dirname, ${first}), ${rest[0]}, ${rest[1]})`);
      }
    },
  },
});
