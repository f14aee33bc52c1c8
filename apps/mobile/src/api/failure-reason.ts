/** Turns a failed request or form rule into a sentence in the user's language. */
import { ApiError, errorCodeSchema, type ErrorResponse } from '@traffic/core/api/errors';
import { useTranslations } from '../i18n/language-context';
import type { Translate } from '../i18n/translator';
import { errorTranslations } from './error-translations';
import { NetworkError } from './http-client';

type TranslateError = Translate<keyof (typeof errorTranslations)['en']>;
export type Refusal = Pick<ErrorResponse, 'code' | 'retryAfterS'>;

const MAX_WAIT_IN_MINUTES = 90;

/** Rounds up, so that a user who waits as long as stated is not refused again. */
function formatRetryAdvice(t: TranslateError, retryAfterS: number | undefined): string {
  if (!retryAfterS) return t('retryLater');
  if (retryAfterS < 60) return t('retryInSeconds', { count: retryAfterS });
  const minuteCount = Math.ceil(retryAfterS / 60);
  return minuteCount <= MAX_WAIT_IN_MINUTES
    ? t('retryInMinutes', { count: minuteCount })
    : t('retryInHours', { count: Math.ceil(minuteCount / 60) });
}

export function formatRefusal(t: TranslateError, { code, retryAfterS }: Refusal): string {
  return t(code, { retry: formatRetryAdvice(t, retryAfterS) });
}

interface FailureFormatters {
  formatError: (error: unknown) => string;
  /** The message of a failed rule of the shared schemas is an `ErrorCode`; any other is kept. */
  formatFieldMessage: (message: string | undefined) => string | undefined;
}

export function useFailureFormatters(): FailureFormatters {
  const t = useTranslations(errorTranslations);
  return {
    formatError(error) {
      if (error instanceof NetworkError) return t('noConnection');
      return formatRefusal(t, error instanceof ApiError ? error : { code: 'internal_error' });
    },
    formatFieldMessage(message) {
      const { data: code } = errorCodeSchema.safeParse(message);
      return code ? formatRefusal(t, { code }) : message;
    },
  };
}
