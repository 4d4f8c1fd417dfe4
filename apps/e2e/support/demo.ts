import { expect } from '@playwright/test';
import { launchServer } from './backend';
import { signIn } from './people';

/** The sample town, with its first owner, its business and a newcomer signed in. */
export async function startDemo() {
  let output = '';
  const server = await launchServer(
    (folder) => ['demo', '--dir', folder],
    {},
    (line) => (output += `${line}\n`),
  );
  async function printed(pattern) {
    await expect.poll(() => output).toMatch(pattern);
    return pattern.exec(output)[1];
  }

  const backend = {
    ...server,
    codeFor: (phone) => printed(new RegExp(`SMS to \\${phone}: (\\d{6})`)),
  };
  const signInAs = async (purpose) =>
    signIn(
      backend,
      await printed(new RegExp(`(\\+[\\d ]+\\d)  .*${purpose}`)).then((phone) =>
        phone.replaceAll(' ', ''),
      ),
    );
  return {
    ...backend,
    owner: await signInAs('start here'),
    business: await signInAs('a business'),
    newcomer: await signIn(backend, '+12025550199'),
  };
}
