import { expect, it } from 'vitest';
import { requiredText, text } from './text';

it('counts an emoji as one character and never cuts', () => {
  expect(text(3).parse(' 🐕🐕🐕 ')).toBe('🐕🐕🐕');
  expect(text(3).safeParse('🐕🐕🐕🐕').error.issues[0].message).toBe('Use 3 characters or fewer.');
});

it.each(['a\0b', 'half \ud83d'])('refuses %j, which PostgreSQL cannot store', (value) => {
  expect(text(20).safeParse(value).success).toBe(false);
});

it('treats blank as missing', () => {
  expect(requiredText(5, 'Needed').safeParse('  ').error.issues[0].message).toBe('Needed');
});
