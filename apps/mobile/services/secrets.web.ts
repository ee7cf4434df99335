// A browser has no keychain; its storage is at least private to the origin.
export { default as secrets } from '@react-native-async-storage/async-storage';
