module.exports = {
  dependencies: {
    // iOS scans with Apple's decoder, so ML Kit stays out of that build.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
