const expoPreset = require("jest-expo/jest-preset");

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

/** Reading a global in Jest's sandbox calls into C++, so these become each module's own variables. */
const sandboxInjectedGlobals = [
  "Array",
  "JSON",
  "Math",
  "Number",
  "Object",
  "Reflect",
  "Set",
  "String",
  "Symbol",
];

/** Packages that ship only ES modules, which Jest has to compile. */
const ESM_FOR_PHONE = ["@shopify/flash-list", "supercluster", "kdbush"];

/** The key of the Babel transform in jest-expo's presets. */
const SOURCE_PATTERN = "\\.[jt]sx?$";

function phoneProject(platform, filePattern) {
  const [ignoredPackages, ...ignoredFiles] = expoPreset.transformIgnorePatterns;
  const [, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_PATTERN];
  return {
    // Names the cache directory. The default depends on the checkout's path.
    id: `maido-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/__tests__/**/${filePattern}`],
    setupFiles: ["<rootDir>/test-utils/nativeMocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/test-utils/stackTraceLimit.ts"],
    moduleNameMapper,
    sandboxInjectedGlobals,
    transform: { [SOURCE_PATTERN]: ["<rootDir>/test-utils/phoneTransformer.js", babelOptions] },
    transformIgnorePatterns: [
      ignoredPackages.replace("(?!(", `(?!(${ESM_FOR_PHONE.join("|")}|`),
      ...ignoredFiles,
    ],
  };
}

// A .test.ts file runs in Node, a .test.tsx file as iOS, and a .platforms.test.tsx also as Android.
module.exports = {
  // The first render of the routes compiles React Native.
  testTimeout: 240_000,
  // The heap grows with each test file, so a worker is restarted once it exceeds this limit.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
      moduleNameMapper: {
        ...moduleNameMapper,
        "^@react-native-async-storage/async-storage$":
          "@react-native-async-storage/async-storage/jest/async-storage-mock",
        "^expo-crypto$": "<rootDir>/test-utils/nodeCrypto.ts",
      },
      sandboxInjectedGlobals,
      transform: {
        "\\.m?[jt]s$": [
          "babel-jest",
          {
            configFile: false,
            presets: ["@babel/preset-typescript"],
            plugins: ["@babel/plugin-transform-modules-commonjs"],
          },
        ],
      },
    },
    phoneProject("ios", "*.test.tsx"),
    phoneProject("android", "*.platforms.test.tsx"),
  ],
};
