const babelJest = require("babel-jest");
const { hash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { packages } = require("../package-lock.json");

const COMPILER_PACKAGE = /babel|hermes-parser|codegen|worklets/;

function hashValues(...values) {
  return hash("sha1", JSON.stringify(values));
}

function hashCompilerSetup(babelOptions) {
  const versions = Object.entries(packages)
    .filter(([name]) => COMPILER_PACKAGE.test(name))
    .map(([name, { version }]) => `${name}@${version}`);
  const babelConfig = readFileSync(require.resolve("../babel.config.js"), "utf8");
  return hashValues(versions, babelConfig, babelOptions, process.env.NODE_ENV);
}

/**
 * babel-jest, except that a dependency's cache key omits the checkout's path and Jest's config.
 * Otherwise each new checkout and each config change compiles all of React Native again.
 */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  const compilerHash = hashCompilerSetup(babelOptions);
  return {
    ...transformer,
    getCacheKey(source, filename, options) {
      const relativePath = path.relative(options.config.rootDir, filename);
      return relativePath.startsWith("node_modules")
        ? hashValues(compilerHash, relativePath, source, options.instrument)
        : transformer.getCacheKey(source, filename, options);
    },
  };
};
