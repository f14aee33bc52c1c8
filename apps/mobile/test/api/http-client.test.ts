import { ApiError, errorCodeSchema } from '@traffic/core/api/errors';
import { languageSchema } from '@traffic/core/settings/settings';
import { z } from 'zod';
import { errorTranslations } from '../../src/api/error-translations';
import { formatRefusal } from '../../src/api/failure-reason';
import { createHttpClient, NetworkError } from '../../src/api/http-client';
import { createTranslator } from '../../src/i18n/translator';

function fetchCount(fetch: (url: string, init: RequestInit) => Promise<Response>) {
  return createHttpClient({ serverUrl: 'https://server.test/', fetch }).requestJson(
    z.object({ count: z.int() }),
    { path: '/v1/count', query: { road: '台1 & 2', cursor: undefined }, token: 'secret' },
  );
}

const respondWith = (status: number, body: string) => async () => new Response(body, { status });

describe('HTTP client', () => {
  test('encodes the query, sends the token and validates the response', async () => {
    const fetch = jest.fn(respondWith(200, '{"count":3,"extra":1}'));
    expect(await fetchCount(fetch)).toEqual({ count: 3 });
    expect(fetch).toHaveBeenCalledWith(
      'https://server.test/v1/count?road=%E5%8F%B01+%26+2',
      expect.objectContaining({ headers: { authorization: 'Bearer secret' } }),
    );
  });

  test('rejects with the code and the wait time of a refusal', async () => {
    const body = '{"code":"rate_limited","message":"Too many.","retryAfterS":9}';
    const request = fetchCount(respondWith(429, body));
    await expect(request).rejects.toThrow(ApiError);
    await expect(request).rejects.toMatchObject({ code: 'rate_limited', retryAfterS: 9 });
  });

  test.each([
    ['a captive portal', 200, '<html>Sign in to Wi-Fi</html>'],
    ['a proxy that demands credentials', 401, 'Unauthorized'],
    ['a gateway error', 502, '{"error":"Bad gateway"}'],
    ['a response of another shape', 200, '{"count":"3"}'],
  ])('treats %s as no connection', async (_, status, body) => {
    await expect(fetchCount(respondWith(status, body))).rejects.toThrow(NetworkError);
  });

  test('aborts a request after 15 s', async () => {
    jest.useFakeTimers();
    const fetch = jest.fn(
      (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    const request = fetchCount(fetch);
    const [, { signal }] = fetch.mock.lastCall;
    jest.advanceTimersByTime(14_999);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    expect(signal.aborted).toBe(true);
    await expect(request).rejects.toThrow(NetworkError);
    jest.useRealTimers();
  });
});

describe('formatRefusal', () => {
  test.each(languageSchema.options)('has a distinct %s sentence for each code', (language) => {
    const t = createTranslator(errorTranslations, language);
    const sentences = errorCodeSchema.options.map((code) => formatRefusal(t, { code }));
    expect(new Set(sentences).size).toBe(sentences.length);
    expect(sentences.filter((sentence) => /[_{}]/.test(sentence))).toEqual([]);
  });

  test.each([
    [1, '1 second'],
    [59, '59 seconds'],
    [60, '1 minute'],
    [61, '2 minutes'],
    [3600, '60 minutes'],
    [5401, '2 hours'],
  ])('states a wait of %i s as %s', (retryAfterS, expectedText) => {
    const t = createTranslator(errorTranslations, 'en');
    expect(formatRefusal(t, { code: 'rate_limited', retryAfterS })).toBe(
      `Too many requests. Try again in ${expectedText}.`,
    );
  });
});
