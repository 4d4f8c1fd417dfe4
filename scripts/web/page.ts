import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SHARED_CODE = /<script src="([^"]+\/__common-\w+\.js)" defer><\/script>/;

/**
 * Adds tags to the page's head. Expo also makes the page load whatever two later downloads share,
 * though sign-in needs none of it, so that script is left for the app's loader to fetch.
 */
export async function completePage(build: string, tags: string[]): Promise<void> {
  const path = join(build, 'index.html');
  const page = await readFile(path, 'utf8');
  const sharedCode = SHARED_CODE.exec(page)?.[1];
  if (!sharedCode) throw new Error(`${path} names no shared script. Has Expo's export changed?`);
  const head = [...tags, `<meta name="shared-code" content="${sharedCode}">`, '</head>'];
  await writeFile(path, page.replace(SHARED_CODE, '').replace('</head>', head.join('\n')));
}
