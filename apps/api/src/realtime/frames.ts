import { Refusal } from '@dos/core/api/errors';
import { clientFrame, type ClientFrame } from '@dos/core/api/socket';
import { limits } from '@dos/core/limits';
import { z } from 'zod';
import { invalidInput } from '../http/validation';

/** A frame or why it is refused, with the id that a refusal answers to. */
export interface Incoming {
  id: string | undefined;
  frame: ClientFrame | Refusal;
}

const withId = z.object({ id: z.string().max(64) });

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    return undefined;
  }
}

export function readFrame(bytes: Buffer): Incoming {
  const json = parseJson(bytes);
  const id = withId.safeParse(json).data?.id;
  if (bytes.length > limits.jsonBytes) {
    return {
      id,
      frame: new Refusal('too_large', `A frame can hold ${limits.jsonBytes / 1024} KB at most.`),
    };
  }
  const { data, error } = clientFrame.safeParse(json);
  return { id, frame: error ? invalidInput(error) : data };
}
