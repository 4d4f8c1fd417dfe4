import { expect, it, onTestFinished } from 'vitest';
import { addDog, newPhone, ok, startTestServer } from '../../../test/harness';

async function textsWith(env) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  const owner = await server.signUp();
  const dog = await addDog(owner);
  const phone = newPhone();
  await ok(owner.post(`/dogs/${dog.id}/carers`, { phone }));
  const [code, invite] = server.texts.map(({ text }) => text);
  return { code, invite, invited: await server.signUp({ phone }) };
}

it('fits each in one text, and ends the code with the line that browsers read', async () => {
  const host = `${'d'.repeat(29)}.example`;
  const { code, invite } = await textsWith({ PUBLIC_URL: `https://${host}` });

  expect(code.split('\n').at(-1)).toBe(`@${host} #${code.slice(0, 6)}`);
  expect(invite).toContain(`https://${host}/app/invites/`);
  for (const text of [code, invite]) expect(text).toMatch(/^[\n -Za-z]{1,160}$/);
});

it('invites with no link when a gateway is set and no public address is', async () => {
  const { invite, invited } = await textsWith({ SMS_GATEWAY_URL: 'https://sms.example/unused' });

  expect(invite).not.toContain('http');
  expect((await ok(invited.get('/me/invites'))).items).toHaveLength(1);
});
