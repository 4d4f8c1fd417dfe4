// Runs the tests whose path names a feature, in core, the server, the app and the browser.
import { readdirSync } from 'node:fs';
import { runSideBySide, suites } from './side-by-side';

const features = readdirSync('apps/api/src/services').filter((name) => !name.includes('.'));
const [feature = '', ...others] = process.argv.slice(2);

if (features.includes(feature) && others.length === 0) {
  await runSideBySide(suites(feature));
} else {
  console.error(`Name one feature: ${features.join(', ')}.`);
  process.exitCode = 1;
}
