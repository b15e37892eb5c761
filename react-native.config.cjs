module.exports = {
  dependencies: {
    // Its native side only adds the whole icon font; the app links its own cut from assets/fonts.
    '@react-native-vector-icons/material-design-icons': {
      platforms: {android: null, ios: null},
    },
  },
};
