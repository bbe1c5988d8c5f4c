import { expect, test } from 'vitest';
import { createTextSchema } from './common';

const schema = createTextSchema(1, 3);

test.each(['👨‍👩‍👧‍👦', '𠮷', 'か\u3099', '🇯🇵'])('%j counts as one character', (character) => {
  expect(schema.safeParse(character.repeat(3)).success).toBe(true);
  expect(schema.safeParse(character.repeat(4)).success).toBe(false);
});

test('surrounding white space is trimmed', () => {
  expect(schema.parse('　うた \n')).toBe('うた');
});

test.each(['', '　', 'a\0', '\ud800', 'a\udc00'])('%j is refused', (text) => {
  expect(schema.safeParse(text).success).toBe(false);
});
