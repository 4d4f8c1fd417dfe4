/** Jest cannot run `import()`, so in tests it becomes a promise of `require()`. */
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [name] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: [importAsRequire] } },
};
