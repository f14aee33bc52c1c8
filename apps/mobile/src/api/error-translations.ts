import { defineTranslations } from '../i18n/translator';

/** One entry per `ErrorCode`. `{{retry}}` is one of the `retry…` sentences. */
export const errorTranslations = defineTranslations({
  en: {
    noConnection: 'No connection. Try again when you’re back online.',
    retryLater: 'Try again later.',
    retryInSeconds: 'Try again in {{count}} seconds.',
    retryInSeconds_one: 'Try again in 1 second.',
    retryInMinutes: 'Try again in {{count}} minutes.',
    retryInMinutes_one: 'Try again in 1 minute.',
    retryInHours: 'Try again in {{count}} hours.',

    invalid_request: 'That didn’t go through. Check it and try again.',
    unauthenticated: 'You’ve been signed out. Please sign in again.',
    forbidden: 'Your account isn’t allowed to do that.',
    not_found: 'This report is no longer available.',
    payload_too_large: 'That’s too large to send.',
    unsupported_media_type: 'That file type isn’t supported.',
    upgrade_required: 'Update the app to continue.',
    rate_limited: 'Too many requests. {{retry}}',
    internal_error: 'Something went wrong. {{retry}}',
    service_unavailable: 'The service is busy. {{retry}}',

    invalid_email: 'Enter an email address like name@example.com.',
    invalid_email_code: 'That code is wrong or has expired.',
    email_send_limit_reached: 'Too many codes requested. {{retry}}',
    email_attempt_limit_reached:
      'Too many wrong codes. {{retry}} Or enter the 16-digit code at the end of the email.',
    email_delivery_failed: 'We couldn’t send the email. Check the address and try again.',
    invalid_apple_credential: 'Sign in with Apple didn’t work. Please try again.',
    apple_sign_in_disabled: 'Sign in with Apple isn’t available. Use your email instead.',
    account_suspended: 'Your account is suspended, so you can’t report or vote.',

    invalid_display_name: 'Use 2 to 20 characters.',
    invalid_characters: 'Some of those characters aren’t supported.',
    note_too_long: 'Keep the note to 140 characters.',
    content_not_allowed: 'That wording isn’t allowed. Please rephrase it.',
    checkpoint_not_allowed: 'Drink-driving checkpoints can’t be reported.',

    position_outside_taiwan: 'Reports can only be made in Taiwan.',
    invalid_photo: 'That photo couldn’t be used. Please take another.',
    photo_too_large: 'That photo is too large. Please take another.',
    report_limit_reached: 'You’ve reached the limit of 10 reports an hour. {{retry}}',
    report_under_review: 'This report is under review and can’t be changed.',

    own_report: 'You can’t do that on your own report.',
    incident_not_active: 'This incident has already ended.',
    vote_limit_reached: 'You’ve responded to a lot of reports. {{retry}}',
    no_poster: 'This incident has no poster to block.',
    block_limit_reached: 'You’ve blocked a lot of people. {{retry}}',

    referral_code_not_found: 'Code not found',
    referral_own_code: 'You can’t redeem your own code.',
    referral_already_redeemed: 'You’ve already redeemed a code.',
    referral_period_ended: 'Codes can only be redeemed within 14 days of signing up.',
  },
  'zh-TW': {
    noConnection: '目前無法連線，請在恢復連線後再試。',
    retryLater: '請稍後再試。',
    retryInSeconds: '請於 {{count}} 秒後再試。',
    retryInMinutes: '請於 {{count}} 分鐘後再試。',
    retryInHours: '請於 {{count}} 小時後再試。',

    invalid_request: '無法送出，請確認內容後再試一次。',
    unauthenticated: '登入已失效，請重新登入。',
    forbidden: '你的帳號沒有這項權限。',
    not_found: '這則回報已不存在。',
    payload_too_large: '內容太大，無法送出。',
    unsupported_media_type: '不支援這種檔案格式。',
    upgrade_required: '請更新 App 後再繼續。',
    rate_limited: '操作太頻繁，{{retry}}',
    internal_error: '發生錯誤，{{retry}}',
    service_unavailable: '系統忙碌中，{{retry}}',

    invalid_email: '請輸入正確的電子郵件地址，例如 name@example.com。',
    invalid_email_code: '驗證碼錯誤或已過期。',
    email_send_limit_reached: '驗證碼寄送次數過多，{{retry}}',
    email_attempt_limit_reached:
      '驗證碼錯誤次數過多，{{retry}}也可以改為輸入信件最後的 16 位數驗證碼。',
    email_delivery_failed: '驗證信寄送失敗，請確認信箱後再試一次。',
    invalid_apple_credential: '無法使用 Apple 登入，請再試一次。',
    apple_sign_in_disabled: '目前無法使用 Apple 登入，請改用電子郵件。',
    account_suspended: '你的帳號已停權，無法回報或回應。',

    invalid_display_name: '請輸入 2 到 20 個字。',
    invalid_characters: '內容含有不支援的字元。',
    note_too_long: '備註最多 140 個字。',
    content_not_allowed: '內容含有不當用語，請修改後再送出。',
    checkpoint_not_allowed: '不開放回報酒測臨檢地點。',

    position_outside_taiwan: '只能回報台灣境內的路況。',
    invalid_photo: '無法使用這張照片，請重拍一張。',
    photo_too_large: '照片檔案太大，請重拍一張。',
    report_limit_reached: '每小時最多回報 10 則，{{retry}}',
    report_under_review: '這則回報正在審核，暫時無法修改。',

    own_report: '這是你自己的回報，無法執行這項操作。',
    incident_not_active: '這則路況已經結束。',
    vote_limit_reached: '回應次數已達上限，{{retry}}',
    no_poster: '這則路況沒有可封鎖的回報者。',
    block_limit_reached: '封鎖次數已達上限，{{retry}}',

    referral_code_not_found: '找不到這組推薦碼',
    referral_own_code: '不能兌換自己的推薦碼。',
    referral_already_redeemed: '你已經兌換過推薦碼了。',
    referral_period_ended: '推薦碼只能在註冊後 14 天內兌換。',
  },
});
