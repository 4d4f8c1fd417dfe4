import { runSideBySide, suites } from './side-by-side';

const check = { name: 'check', command: 'npm run --silent check' };

await runSideBySide(suites().toSpliced(3, 0, check));
