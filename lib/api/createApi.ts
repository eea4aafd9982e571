import { ApiError, parseErrorResponse } from './errors';
import { Api } from './generated';
import { createClient } from './generated/client';

export const DEFAULT_TIMEOUT_MS = 15_000;
const MODEL_TIMEOUT_MS = 45_000;
const MODEL_PATHS = [
  '/scans',
  '/working-scans',
  '/solutions',
  '/tutor',
  '/essays',
  '/practice/ai-sets',
];

interface ApiOptions {
  baseUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
  onUnreachable: () => void;
}

/** Builds the generated client with the app's timeouts. Its methods reject with ApiError. */
export function createApi({ baseUrl, getToken, onUnauthorized, onUnreachable }: ApiOptions): Api {
  const client = createClient({
    baseUrl,
    throwOnError: true,
    auth: () => getToken() ?? undefined,
    // The generated client always passes a Request.
    fetch: (request) => fetchWithTimeout(request as Request),
  });

  client.interceptors.error.use((error, response: Response | undefined, request) => {
    if (response === undefined) {
      if (error instanceof ApiError) onUnreachable();
      return error;
    }
    // A late 401 for an earlier session's token must not end the current session.
    const usedCurrentToken = request.headers.get('Authorization') === `Bearer ${getToken()}`;
    if (response.status === 401 && usedCurrentToken) onUnauthorized();
    return parseErrorResponse(error, response.status);
  });

  return new Api({ client });
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const timeoutMs = getTimeoutMs(request);
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    return await fetch(request, { signal: AbortSignal.any([request.signal, timeoutSignal]) });
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw timeoutSignal.aborted
      ? new ApiError({ code: 'timeout', message: `No response within timeoutMs=${timeoutMs}` })
      : new ApiError({ code: 'offline', message: 'The server is unreachable' });
  }
}

function getTimeoutMs({ method, url }: Request): number {
  const { pathname } = new URL(url);
  const callsModel = method === 'POST' && MODEL_PATHS.some((path) => pathname.endsWith(path));
  return callsModel ? MODEL_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
}
