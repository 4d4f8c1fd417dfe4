import type { z } from 'zod';

export interface Versioned {
  version: number;
}

export interface StoredShape<State extends Versioned> {
  schema: z.ZodType<State>;
  /** Also fills in a top-level field that an older row lacks. */
  initial: State;
  /** For each earlier version, the step to the next one. Released steps never change. */
  migrations?: Record<number, (older: never) => object>;
}

function migrated<State extends Versioned>(
  { initial, migrations = {} }: StoredShape<State>,
  json: string,
): Versioned | undefined {
  try {
    let state = JSON.parse(json) as Versioned;
    for (let step; (step = migrations[state.version]);)
      state = { ...step(state as never), version: state.version + 1 };
    return state.version === initial.version ? state : undefined;
  } catch {
    return undefined;
  }
}

/** Removes the innermost thing on the path that exists. */
function removeAt(holder: unknown, [key, ...rest]: PropertyKey[]): boolean {
  if (typeof holder !== 'object' || !holder || key === undefined || !Object.hasOwn(holder, key))
    return false;
  if (removeAt(Reflect.get(holder, key), rest)) return true;
  if (Array.isArray(holder)) holder.splice(Number(key), 1);
  else Reflect.deleteProperty(holder, key);
  return true;
}

/** Reads what any release wrote. A damaged part is left out, so one bad draft costs no other. */
export function readState<State extends Versioned>(
  shape: StoredShape<State>,
  json: string,
): { state: State; isWhole: boolean } {
  const stored = migrated(shape, json);
  for (let isWhole = true; stored; isWhole = false) {
    const { data, error } = shape.schema.safeParse({ ...shape.initial, ...stored });
    if (!error) return { state: data, isWhole };
    if (!removeAt(stored, error.issues[0]?.path ?? [])) break;
  }
  return { state: shape.initial, isWhole: false };
}
