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

module.exports = {
  testTimeout: 60000,
  projects: [defineNodeProject('engine'), defineNodeProject('unit'), defineNodeProject('server')],
};
