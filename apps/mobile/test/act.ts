import { format } from 'node:util';
import { failTest } from './faults';

// Lists, the query cache and React's scheduler draw from timers. On a busy machine those fire at
// any `await`, where no test can wrap them, so only other updates must be inside `act`.
let isInTimer = false;

for (const name of ['setTimeout', 'setImmediate']) {
  const schedule = globalThis[name];
  globalThis[name] = (callback, ...rest) =>
    schedule(
      (...values) => {
        isInTimer = true;
        try {
          callback(...values);
        } finally {
          isInTimer = false;
        }
      },
      ...rest,
    );
}

const logError = console.error;
console.error = (...parts) => {
  if (!/\bact\(/.test(String(parts[0]))) logError(...parts);
  else if (!isInTimer) failTest(format(...parts));
};
