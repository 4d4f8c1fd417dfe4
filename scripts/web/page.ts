import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BASE, filesMatching } from './files';

const SHARED_CODE = /<script src="([^"]+\/__common-\w+\.js)" defer><\/script>/;
const ENTRY = /<script src="[^"]+\/index-[^"]+" defer><\/script>/;
const FIRST_FONTS = /-(latin|icons)\.\w+\.woff2$/;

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

/**
 * The page for a browser that already holds the app. It asks at once for all that Nearby needs,
 * where the first visit's page leaves each download to the one before.
 */
export async function installedPage(build: string): Promise<string> {
  const page = await readFile(join(build, 'index.html'), 'utf8');
  const scripts = (await filesMatching(build, /\/(__common|later-app)-[\w-]+\.js$/)).map(
    (path) => `<script src="${BASE}${path}" defer></script>`,
  );
  const fonts = (await filesMatching(build, FIRST_FONTS)).map(
    (path) => `<link rel="preload" as="font" crossorigin href="${BASE}${path}">`,
  );
  return page
    .replace(/<meta name="shared-code".*?>/, '')
    .replace(ENTRY, (entry) => [...scripts, entry, ...fonts].join('\n'));
}
