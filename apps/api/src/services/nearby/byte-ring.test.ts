import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ByteRing } from './byte-ring';

const decode = (bytes?: string) => bytes && Buffer.from(bytes, 'latin1').toString();

it('gives back the newest texts whole, and never one under another key', () => {
  const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 7 });
  const property = fc.property(fc.array(text, { minLength: 60, maxLength: 90 }), (texts) => {
    const ring = new ByteRing(3, 64);
    expect(texts.map((value, key) => decode(ring.add(key, value)))).toEqual(texts);
    const kept = texts.map((_, key) => decode(ring.get(key)));
    const oldest = kept.findIndex(Boolean);
    expect(oldest).toBeGreaterThan(0);
    expect(texts.length - oldest).toBeGreaterThanOrEqual(5);
    expect(kept.slice(oldest)).toEqual(texts.slice(oldest));
  });
  fc.assert(property, { seed: 7 });
});
