import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const RULE = 'import/no-restricted-paths';

// The project's own configuration, less the type checker, which wants files that exist.
const eslint = new ESLint({
  ruleFilter: ({ ruleId }) => ruleId === RULE,
  overrideConfig: { languageOptions: { parserOptions: { projectService: false } } },
});

async function complaints(folder, source) {
  const [{ messages }] = await eslint.lintText(`import { thing } from '${source}';`, {
    filePath: `${folder}/probe.ts`,
  });
  return messages.map(({ ruleId }) => ruleId);
}

const REFUSED = [
  ['apps/mobile/theme', '@/lib/toast'],
  ['apps/mobile/lib/api', '@/stores/account/session'],
  ['apps/mobile/lib/api', '../../stores/account/session'],
  ['apps/mobile/lib/device', '@dos/core/api/dogs'],
  ['apps/mobile/stores/dogs', '@/hooks/api/use-api'],
  ['apps/mobile/hooks/dogs', '@/components/ui/Icon'],
  ['apps/mobile/components/dogs', '@/screens/nearby/NearbyScreen'],
  ['apps/mobile/components/dogs', '@/lib/api/client'],
  ['apps/mobile/screens/dogs', '@/navigation/RootStack'],
  ['apps/mobile/hooks/dogs', '@dos/api/settings'],
  ['apps/api/src/adapters', '../db/database'],
  ['apps/api/src/db', '../access/viewer'],
  ['apps/api/src/access', '../services/dogs/dogs'],
  ['apps/api/src/services/dogs', '../../http/handle'],
  ['apps/api/src/services/dogs', '../../jobs/handlers'],
  ['apps/api/src/routes', '../db/schema/dogs'],
  ['apps/api/src/routes', 'drizzle-orm'],
  ['apps/api/src', './services/nearby/dog-index/rebuild'],
  ['apps/api/src/jobs', '../services/nearby/dog-index/changes'],
  ['apps/api/src/services/dogs', '../nearby/dog-index/codes'],
  ['apps/api/src/services/nearby', './dog-index/strip'],
  ['packages/core/src', '@dos/api/settings'],
  ['scripts', '../bench/main'],
];

const ALLOWED = [
  ['apps/mobile/screens/dogs', '@/navigation/params'],
  ['apps/mobile/hooks/dogs', '@/lib/api/client'],
  ['apps/mobile/lib/api', '@dos/core/api/errors'],
  ['apps/api/src/services/dogs', '../../access/dogs'],
  ['apps/api/src/routes', '../services/nearby/dog-index'],
  ['apps/api/src/services/nearby/dog-index', './strip'],
];

for (const [folder, source] of REFUSED) {
  test(`${folder} may not import ${source}`, async () => {
    assert.deepEqual(await complaints(folder, source), [RULE]);
  });
}

for (const [folder, source] of ALLOWED) {
  test(`${folder} may import ${source}`, async () => {
    assert.deepEqual(await complaints(folder, source), []);
  });
}

const FEATURES =
  'account businesses carers chat dogs friends health inbox nearby photos places safety walks';

/** What each folder holds beside the features. */
const SHARED_PARTS = {
  'apps/api/src/routes': 'index saving socket system web-app',
  'apps/api/src/services': 'changes conflicts saving system',
  'apps/e2e/journeys': '',
  'apps/mobile/components': 'forms layout saving shell ui',
  'apps/mobile/hooks': 'api forms saving shell ui',
  'apps/mobile/locales/en': 'common index navigation saving',
  'apps/mobile/screens': '',
  'apps/mobile/stores': 'saving',
  'packages/core/src/api': 'changes common endpoint errors expected-state saving socket system',
};

for (const [folder, sharedParts] of Object.entries(SHARED_PARTS)) {
  test(`${folder} calls each feature by its one name`, () => {
    const known = `${FEATURES} ${sharedParts}`.split(' ');
    const strays = readdirSync(folder).filter(
      (entry) => !entry.includes('.test.') && !known.includes(entry.split('.')[0]),
    );
    assert.deepEqual(strays, []);
  });
}
