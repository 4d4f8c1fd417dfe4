// It belongs above every scroll view: on Android, one outside it takes a drag away midway.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
