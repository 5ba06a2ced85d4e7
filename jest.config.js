const expoPreset = require("jest-expo/jest-preset");

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

/** Packages that ship only ES modules, which Jest has to compile. */
const ESM_FOR_PHONE = ["@shopify/flash-list", "supercluster", "kdbush"];

function phoneProject(platform) {
  const [ignoredPackages, ...ignoredFiles] = expoPreset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/__tests__/**/*.test.tsx"],
    setupFiles: ["<rootDir>/test-utils/nativeMocks.ts"],
    moduleNameMapper,
    transformIgnorePatterns: [
      ignoredPackages.replace("(?!(", `(?!(${ESM_FOR_PHONE.join("|")}|`),
      ...ignoredFiles,
    ],
  };
}

// A .test.ts file runs in plain Node; a .test.tsx file runs under both phone presets.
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
    phoneProject("ios"),
    phoneProject("android"),
  ],
};
