import type { Language } from '@traffic/core/settings/settings';

export interface SignInCodeMessage {
  email: string;
  code: string;
  /** Starts with `code`, and still works when wrong guesses have disabled that. */
  longCode: string;
  language: Language;
}

export interface Mailer {
  /** A rejection is logged, so its error must contain neither the address nor a code. */
  sendSignInCode(message: SignInCodeMessage): Promise<void>;
}
