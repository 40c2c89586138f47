const resolveWorklets = require('react-native-worklets/jest/resolver');

// These packages talk to the emulators, so they need their Node builds. @firebase/auth keeps its React Native build.
const NODE_BUILD_PACKAGES = /^(axios$|firebase\/|@firebase\/(?!auth$))/;

module.exports = function resolveModule(request, options) {
  if (!NODE_BUILD_PACKAGES.test(request)) return resolveWorklets(request, options);
  return options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] });
};
