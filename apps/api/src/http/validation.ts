import { Refusal } from '@dos/core/api/errors';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

/** A 400 with the first message for each field at fault. */
export function invalidInput({ issues }: z.ZodError): Refusal {
  const fields = new Map<string, string>();
  for (const { path, message } of issues) {
    const field = path.join('.');
    if (field && !fields.has(field)) fields.set(field, message);
  }
  const message = issues[0]?.message ?? 'Check what you entered.';
  return new Refusal('invalid', message, { fields: Object.fromEntries(fields) });
}

/** `?cursor=` asks for the same as no cursor. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** Makes Fastify read and write JSON by the zod schemas of each route. */
export function addValidation(app: FastifyInstance): void {
  // Many clients label every POST as JSON, with or without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const given = httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {});
    const { data, error } = schema.safeParse(given);
    return error ? { error: invalidInput(error) } : { value: data };
  });
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (output) =>
        JSON.stringify(schema.parse(output)),
  );
}
