/**
 * The normalization and rules of each typed input, for the form and the server alike.
 * The message of a failed rule is an `ErrorCode`, which the app translates like a refusal.
 */
import { z } from 'zod';
import type { ErrorCode } from './errors.ts';

export const EMAIL_CODE_LENGTH = 6;
/** The long code is in the same email and starts with the code. It works after too many wrong codes. */
export const LONG_EMAIL_CODE_LENGTH = 16;
export const REFERRAL_CODE_LENGTH = 6;
const MIN_DISPLAY_NAME_LENGTH = 2;
const MAX_DISPLAY_NAME_LENGTH = 20;
export const MAX_NOTE_LENGTH = 140;
const MAX_EMAIL_LENGTH = 254;
/** Checked before Unicode normalization, whose time is quadratic in a run of combining marks. */
const MAX_RAW_LENGTH = 1000;

/** Zero-width spaces and bidirectional controls. The joiner U+200D stays, for emoji. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u3164]/g;

/** A control character or an unpaired surrogate. */
const INVALID_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/** Counts code points, as PostgreSQL does, so that 𠮷 and 🚗 are one character each. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Options of a zod check that ends validation with `code`. */
export function failWith(code: ErrorCode): { error: ErrorCode; abort: true } {
  return { error: code, abort: true };
}

function createRawTextSchema(code: ErrorCode): z.ZodString {
  return z.string().refine((text) => text.length <= MAX_RAW_LENGTH, failWith(code));
}

/** Converts full-width characters and removes all white space. */
function normalizeIdentifier(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC').replace(/\s/g, '');
}

function normalizeCode(text: string): string {
  return normalizeIdentifier(text).replace(/-/g, '').toUpperCase();
}

export const emailSchema = createRawTextSchema('invalid_email')
  // A Chinese input method types 。 for the full stop.
  .overwrite((text) => normalizeIdentifier(text).replace(/。/g, '.').toLowerCase())
  .max(MAX_EMAIL_LENGTH, failWith('invalid_email'))
  .regex(z.regexes.email, failWith('invalid_email'));

export const emailCodeSchema = createRawTextSchema('invalid_email_code')
  .overwrite(normalizeCode)
  .regex(
    new RegExp(`^([0-9]{${EMAIL_CODE_LENGTH}}|[0-9]{${LONG_EMAIL_CODE_LENGTH}})$`),
    failWith('invalid_email_code'),
  );

export const referralCodeSchema = createRawTextSchema('referral_code_not_found')
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[A-Z0-9]{${REFERRAL_CODE_LENGTH}}$`), failWith('referral_code_not_found'));

function createSingleLineSchema(lengthErrorCode: ErrorCode): z.ZodString {
  return createRawTextSchema(lengthErrorCode)
    .overwrite((text) =>
      text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\s+/g, ' ').trim(),
    )
    .refine((text) => !INVALID_CHARACTER.test(text), failWith('invalid_characters'));
}

export const displayNameSchema = createSingleLineSchema('invalid_display_name')
  .refine((text) => {
    const characterCount = countCharacters(text);
    return characterCount >= MIN_DISPLAY_NAME_LENGTH && characterCount <= MAX_DISPLAY_NAME_LENGTH;
  }, failWith('invalid_display_name'))
  .meta({ minLength: MIN_DISPLAY_NAME_LENGTH, maxLength: MAX_DISPLAY_NAME_LENGTH });

export const noteSchema = createSingleLineSchema('note_too_long')
  .refine((text) => countCharacters(text) <= MAX_NOTE_LENGTH, failWith('note_too_long'))
  .meta({ maxLength: MAX_NOTE_LENGTH });
