import { API_PATH } from '@/api/baseQuery';

import { FakeApiError, type FakeRequest } from './routing';
import { createInitialState, type FakeState, routes } from './state';

/** `timeout` fails before the handler runs, and `lostResponse` after it. `noResponse` never settles. */
type Failure = 'slow' | 'timeout' | 'lostResponse' | 'noResponse' | 401 | 403 | 422 | 500 | FakeApiError;
type RecordedCall = Omit<FakeRequest, 'state'> & { route: string; idempotencyKey: string | null };

const SLOW_RESPONSE_MS = 500;
const ERRORS_BY_STATUS = {
  401: new FakeApiError(401, 'unauthenticated', 'Please sign in again.'),
  403: new FakeApiError(403, 'forbidden', 'Not available'),
  422: new FakeApiError(422, 'invalid_input', 'This value isn’t valid.'),
  500: new FakeApiError(500, 'server_error', 'Something went wrong'),
};

function matchRoute(methodAndPath: string): { route: string; id: string } {
  if (methodAndPath in routes) {
    return { route: methodAndPath, id: '' };
  }
  for (const route of Object.keys(routes)) {
    const match = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(methodAndPath);
    if (match) {
      return { route, id: match[1] ?? '' };
    }
  }
  return { route: methodAndPath, id: '' };
}

async function parseCall(request: Request): Promise<RecordedCall> {
  const url = new URL(request.url);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    ...matchRoute(`${request.method} ${url.pathname.replace(API_PATH, '')}`),
    query: Object.fromEntries(url.searchParams),
    body: isJson ? await request.json() : undefined,
    idempotencyKey: request.headers.get('Idempotency-Key'),
  };
}

function buildResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body ?? null), { status, headers: { 'Content-Type': 'application/json' } });
}

/** An in-memory API, passed to the app as `fetch`. It stores rows and returns fixture figures. */
export function createFakeApi(overrides: Partial<FakeState> = {}) {
  const state: FakeState = { ...createInitialState(), ...overrides };
  const calls: RecordedCall[] = [];
  const failuresByRoute = new Map<string, Failure[]>();
  const holdsByRoute = new Map<string, Promise<void>[]>();
  const resultsByIdempotencyKey = new Map<string | null, unknown>();

  function executeCall(call: RecordedCall, authorization: string | null): unknown {
    const handler = routes[call.route];
    if (!handler) {
      throw new FakeApiError(404, 'not_found', `The fake API has no route ${call.route}`);
    }
    if (!call.route.startsWith('POST /auth/') && authorization !== `Bearer ${state.tokens.accessToken}`) {
      throw ERRORS_BY_STATUS[401];
    }
    if (!call.idempotencyKey || !resultsByIdempotencyKey.has(call.idempotencyKey)) {
      resultsByIdempotencyKey.set(call.idempotencyKey, handler({ ...call, state, body: call.body as never }));
    }
    return resultsByIdempotencyKey.get(call.idempotencyKey);
  }

  async function handleRequest(request: Request): Promise<Response> {
    const call = await parseCall(request);
    const failure = state.isReachable ? failuresByRoute.get(call.route)?.shift() : 'timeout';
    if (failure === 'timeout') {
      throw new TypeError(`${call.route} timed out`);
    }
    if (failure === 'noResponse') {
      return new Promise(() => {});
    }
    calls.push(call);
    if (failure === 'slow') {
      await new Promise<void>((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    } else if (failure && failure !== 'lostResponse') {
      throw typeof failure === 'number' ? ERRORS_BY_STATUS[failure] : failure;
    }
    const result = executeCall(call, request.headers.get('Authorization'));
    if (failure === 'lostResponse') {
      throw new TypeError(`The response to ${call.route} was lost`);
    }
    const response = buildResponse(200, result);
    const hold = holdsByRoute.get(call.route)?.shift();
    return hold ? hold.then(() => response) : response;
  }

  return {
    state,
    fetch: ((request: Request) => handleRequest(request).catch(buildErrorResponse)) as typeof fetch,
    failNextCall(route: string, failure: Failure): void {
      failuresByRoute.set(route, [...(failuresByRoute.get(route) ?? []), failure]);
    },
    /** Handles the next call as usual, but delivers its response only when the returned function is called. */
    holdNextResponse(route: string): () => void {
      let releaseResponse = () => {};
      const hold = new Promise<void>((resolve) => (releaseResponse = resolve));
      holdsByRoute.set(route, [...(holdsByRoute.get(route) ?? []), hold]);
      return releaseResponse;
    },
    getCalls: (route: string): RecordedCall[] => calls.filter((call) => call.route === route),
  };
}

function buildErrorResponse(error: unknown): Response {
  if (!(error instanceof FakeApiError)) {
    throw error;
  }
  return buildResponse(error.status, { code: error.code, message: error.message, fieldErrors: error.fieldErrors });
}

export { buildFieldError, FakeApiError } from './routing';
