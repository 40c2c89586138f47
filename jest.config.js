const sharedSettings = { modulePathIgnorePatterns: ['<rootDir>/build/'] };

function defineNodeProject(displayName, settings = {}) {
  return {
    ...sharedSettings,
    displayName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/tests/${displayName}/**/*.test.js`],
    transform: {
      '\\.m?js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
    },
    ...settings,
  };
}

function definePhoneProject(platform) {
  return {
    ...sharedSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
    testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
    resolver: '<rootDir>/tests/support/phoneResolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    defineNodeProject('engine'),
    defineNodeProject('unit'),
    defineNodeProject('server'),
    definePhoneProject('ios'),
    definePhoneProject('android'),
  ],
};
