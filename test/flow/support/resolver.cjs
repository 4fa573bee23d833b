const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

// Metro prefers this field too, and the `main` build of react-native-draggable-flatlist crashes.
function preferReactNativeField(packageJson) {
  const entryPath = packageJson['react-native'];
  return typeof entryPath === 'string' ? { ...packageJson, main: entryPath } : packageJson;
}

module.exports = function resolveModule(request, options) {
  return resolveReactNativeModule(request, {
    ...options,
    packageFilter: preferReactNativeField,
    defaultResolver: (modulePath, filteredOptions) =>
      resolveWorkletsModule(modulePath, {
        ...filteredOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
