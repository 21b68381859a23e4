// react-native-date-picker 5.0.13 is reported to crash at launch on iOS with this React Native version.
// iOS uses @react-native-community/datetimepicker instead, so the module is not linked there.
module.exports = { dependencies: { 'react-native-date-picker': { platforms: { ios: null } } } };
