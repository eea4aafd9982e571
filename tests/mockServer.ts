import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

export const API_URL = 'https://api.stepwell.test';

/** A request that a test has not mocked fails as it would with the server unreachable. */
export const mockServer = setupServer(http.all(`${API_URL}/*`, () => HttpResponse.error()));

/** Answers `method path` with `body`, and returns the list that collects matching requests. */
export function mockEndpoint(
  method: keyof typeof http,
  path: string,
  body: JsonBodyType,
  status = 200,
): Request[] {
  const requests: Request[] = [];
  mockServer.use(
    http[method](API_URL + path, ({ request }) => {
      requests.push(request.clone());
      return body === null
        ? new HttpResponse(null, { status })
        : HttpResponse.json(body, { status });
    }),
  );
  return requests;
}
