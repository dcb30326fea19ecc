module.exports = {
  assets: ['./src/assets/fonts'],
  dependencies: {
    // iOS uses the built-in Share. This library's iOS code would also require
    // a photo library purpose string.
    'react-native-share': { platforms: { ios: null } },
  },
};
