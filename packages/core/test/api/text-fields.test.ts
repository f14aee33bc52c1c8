import { assert, property, string } from 'fast-check';
import { expect, test, vi } from 'vitest';
import { errorCodeSchema } from '../../src/api/errors.ts';
import {
  displayNameSchema,
  emailCodeSchema,
  emailSchema,
  noteSchema,
  referralCodeSchema,
} from '../../src/api/text-fields.ts';

const SCHEMAS = {
  email: emailSchema,
  emailCode: emailCodeSchema,
  referralCode: referralCodeSchema,
  displayName: displayNameSchema,
  note: noteSchema,
};

test.each([
  ['email', ' Ｍing＠Example。com\u200b', 'ming@example.com'],
  ['email', "o'neil+car@mail.example.com.tw", "o'neil+car@mail.example.com.tw"],
  ['emailCode', '０１２　３４５', '012345'],
  ['emailCode', '012-345\n', '012345'],
  ['emailCode', '0123 4567 8901 2345', '0123456789012345'],
  ['referralCode', ' ａb2 ｃD3 ', 'AB2CD3'],
  ['displayName', '　小明\u202e ', '小明'],
  ['displayName', '🚗'.repeat(20), '🚗'.repeat(20)],
  ['note', '內側車道，\r\n小心！', '內側車道， 小心！'],
  ['note', '👩‍🚒', '👩‍🚒'],
])('%s normalizes %j idempotently', (field, input, expected) => {
  expect(SCHEMAS[field].parse(input)).toBe(expected);
  expect(SCHEMAS[field].parse(expected)).toBe(expected);
});

test.each([
  ['email', 'ming@example', 'invalid_email'],
  ['email', `${'a'.repeat(250)}@example.com`, 'invalid_email'],
  ['emailCode', '12345', 'invalid_email_code'],
  ['emailCode', '1234567', 'invalid_email_code'],
  ['referralCode', 'AB2CD', 'referral_code_not_found'],
  ['displayName', '🚗', 'invalid_display_name'],
  ['displayName', '\u200b\u3164\u200b', 'invalid_display_name'],
  ['displayName', '明'.repeat(21), 'invalid_display_name'],
  ['displayName', '小\0明', 'invalid_characters'],
  ['note', '\udc00', 'invalid_characters'],
  ['note', 'a'.repeat(141), 'note_too_long'],
])('%s refuses input %# with its error code', (field, input, code) => {
  expect(SCHEMAS[field].safeParse(input).error.issues).toMatchObject([{ message: code }]);
});

test('overlong text is refused before it is normalized', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const text = `a${'\u0315\u0316'.repeat(500)}`;
  for (const schema of Object.values(SCHEMAS)) expect(schema.safeParse(text).success).toBe(false);
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
});

test.each(Object.keys(SCHEMAS))(
  '%s refuses any text with an error code, or gives a value that the server accepts unchanged',
  async (field) => {
    const holdsForText = property(string({ unit: 'binary', maxLength: 30 }), (text) => {
      const { data, error } = SCHEMAS[field].safeParse(text);
      if (error) expect(errorCodeSchema.options).toContain(error.issues[0].message);
      else expect(SCHEMAS[field].parse(data)).toBe(data);
    });
    await assert(holdsForText, { seed: 3, numRuns: 300 });
  },
);
