import { delay, http } from 'msw';

import { API_URL, mockEndpoint, mockServer } from '@/tests/mockServer';

import { createApi } from './createApi';

const UNAUTHORIZED_BODY = { code: 'unauthorized', message: 'Session is expired or revoked' };

function buildApi() {
  const callbacks = { onUnauthorized: jest.fn(), onUnreachable: jest.fn() };
  return {
    api: createApi({ baseUrl: API_URL, getToken: () => 'token', ...callbacks }),
    ...callbacks,
  };
}

afterEach(() => jest.spyOn(AbortSignal, 'timeout').mockRestore());

test('a 401 for the current token ends the session', async () => {
  const { api, onUnauthorized } = buildApi();
  mockEndpoint('get', '/usage', UNAUTHORIZED_BODY, 401);

  await expect(api.getUsage()).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a 401 for an earlier token leaves the session alone', async () => {
  const { api, onUnauthorized } = buildApi();
  mockEndpoint('get', '/usage', UNAUTHORIZED_BODY, 401);

  await expect(api.getUsage({ auth: 'earlier-token' })).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a 429 carries its reset time', async () => {
  const body = { code: 'quota_exceeded', message: 'limit=3', resetAt: '2027-03-04T00:00:00Z' };
  mockEndpoint('get', '/usage', body, 429);

  await expect(buildApi().api.getUsage()).rejects.toMatchObject(body);
});

test('an unreachable server is reported as offline', async () => {
  const { api, onUnreachable } = buildApi();

  await expect(api.getUsage()).rejects.toMatchObject({ code: 'offline' });

  expect(onUnreachable).toHaveBeenCalledTimes(1);
});

test('a response that is not an error body keeps its status', async () => {
  mockEndpoint('get', '/usage', 'Bad Gateway', 502);

  await expect(buildApi().api.getUsage()).rejects.toMatchObject({
    code: 'http_error',
    status: 502,
  });
});

test('a stalled request times out after 15 seconds', async () => {
  const shortSignal = AbortSignal.timeout(10);
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(shortSignal);
  mockServer.use(http.get(`${API_URL}/usage`, () => delay(200)));

  await expect(buildApi().api.getUsage()).rejects.toMatchObject({ code: 'timeout' });

  expect(timeoutSpy).toHaveBeenCalledWith(15_000);
});

test('a model request with a query string times out after 45 seconds', async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');
  const body = { image: new Blob(), cropRect: '{}' };

  await Promise.allSettled([
    buildApi().api.createWorkingScan({ body, query: { itemId: 'item-1' } }),
  ]);

  expect(timeoutSpy).toHaveBeenCalledWith(45_000);
});
