module.exports = {
  dependencies: {
    // Its pod pins another ML Kit version than the reader of stills does, and
    // CocoaPods can install only one. iOS reads live codes without it.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
