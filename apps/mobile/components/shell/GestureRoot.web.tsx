// A browser's gestures need no root, so the library stays out of the first download.
export { View as GestureRoot } from 'react-native';
