const resolveWorklets = require('react-native-worklets/jest/resolver');

// Reanimated 4.6.0 has no Jest resolver; these modules need their non-native build.
const PORTABLE = [
  'initializers',
  'mutables',
  'mappers',
  'ConfigHelper',
  'UpdateLayoutAnimations',
  'useAnimatedRef',
  'useAnimatedStyle',
  'WorkletEventHandler',
  'JSPropsUpdater',
  'updateProps',
  'util',
  'css/component/AnimatedComponent',
];

module.exports = (request, options) => {
  const portable =
    options.basedir.includes('react-native-reanimated') &&
    PORTABLE.some(name => request.endsWith(`/${name}`));
  const extensions = portable
    ? options.extensions.filter(extension => !extension.includes('native'))
    : options.extensions;
  return resolveWorklets(request, { ...options, extensions });
};
