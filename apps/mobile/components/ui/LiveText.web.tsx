// A browser reads out live regions itself.
export { Text as LiveText } from 'react-native';
