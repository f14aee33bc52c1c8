import { EMAIL_CODE_LIFETIME_MS } from '@traffic/core/api/auth';
import type { Language } from '@traffic/core/settings/settings';
import { MINUTE_MS } from '@traffic/core/time/clock';
import { createTransport, type SMTPTransportOptions } from 'nodemailer';
import type { Mailer } from './mailer.ts';

const SOCKET_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const LIFETIME_MINUTES = EMAIL_CODE_LIFETIME_MS / MINUTE_MS;

/** The subject has the code, so that it can be read from the notification. */
const TEMPLATES: Record<
  Language,
  (code: string, longCode: string) => { subject: string; text: string }
> = {
  'zh-TW': (code, longCode) => ({
    subject: `${code} 是你的「路況警示」登入驗證碼`,
    text: `你的登入驗證碼：${code}\n\n驗證碼在 ${LIFETIME_MINUTES} 分鐘內有效，只能使用一次，請勿提供給他人。\n如果你沒有要求登入，請忽略這封信。\n\n如果 App 顯示「驗證碼錯誤次數過多」，請改為輸入這組完整的驗證碼：\n${longCode}\n`,
  }),
  en: (code, longCode) => ({
    subject: `${code} is your Traffic Alert sign-in code`,
    text: `Your sign-in code: ${code}\n\nIt works once, within ${LIFETIME_MINUTES} minutes. Do not share it.\nIf you did not ask to sign in, ignore this email.\n\nIf the app says “Too many wrong codes”, enter all of this longer code instead:\n${longCode}\n`,
  }),
};

export function getTransportOptions(url: string): SMTPTransportOptions {
  const isLoopback = LOOPBACK_HOSTS.includes(new URL(url).hostname);
  return {
    url,
    // Without this, a network attacker could strip STARTTLS and read the codes.
    requireTLS: !isLoopback,
    // A local relay often offers STARTTLS with a self-signed certificate, which would be refused.
    ignoreTLS: isLoopback,
    dnsTimeout: SOCKET_TIMEOUT_MS,
    connectionTimeout: SOCKET_TIMEOUT_MS,
    greetingTimeout: SOCKET_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  };
}

export function createSmtpMailer(options: { url: string; from: string }): Mailer {
  const transport = createTransport(getTransportOptions(options.url));
  return {
    async sendSignInCode({ email, code, longCode, language }) {
      await transport
        .sendMail({
          from: options.from,
          to: email,
          headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
          ...TEMPLATES[language](code, longCode.replace(/\d{4}(?=\d)/g, '$& ')),
        })
        // The original error quotes the recipient's address.
        .catch((error: { code?: string; command?: string; responseCode?: number }) => {
          throw new Error(
            `SMTP ${error.command} failed with ${error.code}, reply code ${error.responseCode ?? 'none'}`,
          );
        });
    },
  };
}
