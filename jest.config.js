const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/client"],
    testMatch: ["**/*.test.ts?(x)"],
    testEnvironment: "<rootDir>/testing/phone/environment.ts",
    setupFilesAfterEnv: ["<rootDir>/testing/properties.ts", "<rootDir>/testing/phone/setup.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/client/$1",
      "^@(shared|testing)/(.*)$": "<rootDir>/$1/$2",
    },
  };
};

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/testing/phone/globalSetup.ts",
  testTimeout: 120_000,
};
