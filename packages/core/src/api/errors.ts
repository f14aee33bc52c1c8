/** Stable error codes with their HTTP status. The app translates the code, never the message. */
import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  upgrade_required: 426,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  invalid_email: 400,
  invalid_email_code: 400,
  email_send_limit_reached: 429,
  email_attempt_limit_reached: 429,
  email_delivery_failed: 503,
  invalid_apple_credential: 400,
  apple_sign_in_disabled: 404,
  account_suspended: 403,

  invalid_display_name: 400,
  invalid_characters: 400,
  note_too_long: 400,
  content_not_allowed: 422,
  checkpoint_not_allowed: 422,

  position_outside_taiwan: 400,
  invalid_photo: 400,
  photo_too_large: 413,
  report_limit_reached: 429,
  report_under_review: 409,

  own_report: 403,
  incident_not_active: 409,
  vote_limit_reached: 429,
  no_poster: 409,
  block_limit_reached: 429,

  referral_code_not_found: 404,
  referral_own_code: 409,
  referral_already_redeemed: 409,
  referral_period_ended: 409,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]);

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  retryAfterS: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal: thrown by the server's services, and by the app's API client on receiving one. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterS: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterS?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterS = retryAfterS;
  }
}
