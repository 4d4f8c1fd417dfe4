// babel-jest, but each library file is compiled once for both platforms and every checkout.
// Jest's own cache is per project, and compiling React Native costs more than all the tests.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { tmpdir, userInfo } = require('node:os');
const { join } = require('node:path');
const babelJest = require('babel-jest').default;

const CACHE = join(tmpdir(), `dos-compiled-libraries-${userInfo().uid}`);
const COMPILERS = ['@babel/core', 'babel-jest', 'babel-preset-expo', 'react-native-worklets'];
/** The only place where the preset writes the platform into a development build. */
const PLATFORM_VARIABLE = 'EXPO_OS';

const toolchain = [
  ...COMPILERS.map((name) => require(`${name}/package.json`).version),
  ...['../babel.config.js', './transformer.js'].map((file) =>
    fs.readFileSync(require.resolve(file), 'utf8'),
  ),
];

exports.createTransformer = ({ platform }) => {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  // The app ships compiled, and the compiler changes what a render sees of a mutable object.
  const forApp = babelJest.createTransformer({
    caller: { ...caller, supportsReactCompiler: true },
  });
  const forLibraries = babelJest.createTransformer({ caller: { ...caller, isNodeModule: true } });

  const libraryKey = (source, path) =>
    createHash('sha256')
      .update(JSON.stringify([toolchain, source.includes(PLATFORM_VARIABLE) && platform]))
      .update(path.slice(path.indexOf('node_modules')))
      .update(source)
      .digest('hex');

  function compileLibrary(source, path, options) {
    const cached = join(CACHE, libraryKey(source, path));
    if (!fs.existsSync(cached)) {
      fs.mkdirSync(CACHE, { recursive: true, mode: 0o700 });
      fs.writeFileSync(
        `${cached}.${process.pid}`,
        forLibraries.process(source, path, options).code,
      );
      fs.renameSync(`${cached}.${process.pid}`, cached);
    }
    return { code: fs.readFileSync(cached, 'utf8') };
  }

  const isLibrary = (path) => path.includes('node_modules');
  return {
    getCacheKey: (source, path, options) =>
      (isLibrary(path) ? libraryKey : forApp.getCacheKey)(source, path, options),
    process: (source, path, options) =>
      (isLibrary(path) ? compileLibrary : forApp.process)(source, path, options),
  };
};
