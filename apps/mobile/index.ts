import { Platform } from 'react-native';
import { font } from './theme/tokens';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would be another download.
const start = (): void => require('./start');

if (Platform.OS === 'web') {
  // This script had the connection to itself. The fonts arrive while the rest of it runs, provided
  // that it pauses here to let their requests out.
  void Promise.allSettled(Object.values(font).map((name) => document.fonts.load(`1em ${name}`)));
  setTimeout(start);
} else {
  start();
}
