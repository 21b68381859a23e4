// Browsers have no keychain. On the web AsyncStorage is the origin's localStorage.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
