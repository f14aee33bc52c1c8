import type { Language } from '@traffic/core/settings/settings';

export interface SignInCodeMessage {
  email: string;
  code: string;
  language: Language;
}

export interface Mailer {
  /** A rejection is logged, so its error must contain neither the address nor the code. */
  sendSignInCode(message: SignInCodeMessage): Promise<void>;
}
