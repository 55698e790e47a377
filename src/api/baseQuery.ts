import { nanoid } from '@reduxjs/toolkit';
import {
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import type { Tokens } from '@/device/DeviceServices';
import { resolveLanguage } from '@/i18n/languages';
import { setServerReachable } from '@/offline/connectionSlice';
import type { PreferencesState } from '@/state/preferencesSlice';
import { type SessionState, setTokens } from '@/state/sessionSlice';
import type { ThunkDependencies } from '@/state/store';

import { type ApiError, isApiError } from './errors';
import { sendWithProgress, type UploadProgressListener } from './uploadProgress';

export const API_PATH = '/api/v1';
const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

type ApiRequest = FetchArgs & { onUploadProgress?: UploadProgressListener };
type QueryResult = { data: unknown; error?: undefined } | { error: ApiError };

function getState(queryApi: BaseQueryApi) {
  return queryApi.getState() as { session: SessionState; preferences: PreferencesState };
}

function toApiError(error: FetchBaseQueryError): ApiError {
  if (error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR' || error.status === 'CUSTOM_ERROR') {
    return { status: null, code: 'unreachable', message: '', fieldErrors: [] };
  }
  const status = error.status === 'PARSING_ERROR' ? error.originalStatus : error.status;
  return isApiError(error.data)
    ? { ...error.data, status }
    : { status, code: 'unexpected_response', message: '', fieldErrors: [] };
}

/** The generated endpoints send every body as JSON, so a body with a `file` is converted to multipart here. */
function encodeUpload(request: FetchArgs): FetchArgs {
  if (!request.body?.file) {
    return request;
  }
  const body = new FormData();
  Object.entries(request.body).forEach(([name, value]) => body.append(name, value as Blob));
  return { ...request, body, timeout: UPLOAD_TIMEOUT_MS };
}

async function sendRequest({ onUploadProgress, ...request }: ApiRequest, queryApi: BaseQueryApi): Promise<QueryResult> {
  const { deviceServices, serverUrl, fetch: injectedFetch } = queryApi.extra as ThunkDependencies;
  const { session, preferences } = getState(queryApi);
  const prepareHeaders = (headers: Headers) => {
    headers.set('Accept-Language', resolveLanguage(preferences.language, deviceServices.getLocale()));
    if (session.tokens) {
      headers.set('Authorization', `Bearer ${session.tokens.accessToken}`);
    }
  };
  const encodedRequest = encodeUpload(request);
  const fetchWithProgress =
    onUploadProgress &&
    ((input: RequestInfo) => sendWithProgress(input as Request, encodedRequest.body, onUploadProgress));
  const fetchFn = injectedFetch ?? fetchWithProgress;
  const query = fetchBaseQuery({ baseUrl: serverUrl + API_PATH, fetchFn, prepareHeaders, timeout: REQUEST_TIMEOUT_MS });
  const response = await query(encodedRequest, queryApi, {});
  const result = response.error ? { error: toApiError(response.error) } : { data: response.data };
  if (!queryApi.signal.aborted) {
    queryApi.dispatch(setServerReachable(result.error?.status !== null));
  }
  return result;
}

/** Only a 401 ends the session. After any other failure the user stays signed in. */
async function refreshTokens(refreshToken: string, queryApi: BaseQueryApi): Promise<void> {
  const { tokenStorage } = (queryApi.extra as ThunkDependencies).deviceServices;
  const result = await sendRequest({ url: '/auth/refresh', method: 'POST', body: { refreshToken } }, queryApi);
  if (getState(queryApi).session.tokens?.refreshToken !== refreshToken) {
    return; // The user signed out during the request.
  }
  if (!result.error) {
    await tokenStorage.save(result.data as Tokens);
    queryApi.dispatch(setTokens(result.data as Tokens));
  } else if (result.error.status === 401) {
    await tokenStorage.clear();
    queryApi.dispatch(setTokens(null));
  }
}

async function sendAuthorizedRequest(request: ApiRequest, queryApi: BaseQueryApi): Promise<QueryResult> {
  const getTokens = () => getState(queryApi).session.tokens;
  const sentTokens = getTokens();
  const result = await sendRequest(request, queryApi);
  if (result.error?.status !== 401 || !sentTokens) {
    return result;
  }
  if (getTokens() === sentTokens) {
    const { tokenRefresh } = queryApi.extra as ThunkDependencies;
    tokenRefresh.current ??= refreshTokens(sentTokens.refreshToken, queryApi).finally(() => {
      tokenRefresh.current = null;
    });
    await tokenRefresh.current;
  }
  if (getTokens() === sentTokens) {
    return { error: toApiError({ status: 'FETCH_ERROR', error: 'Token refresh failed' }) };
  }
  return getTokens() ? sendRequest(request, queryApi) : result;
}

/** Adds an Idempotency-Key to each POST. The key is reused while the outcome of an identical request is unknown. */
export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, queryApi) => {
  if (queryApi.type !== 'mutation' || request.method !== 'POST' || request.headers) {
    return sendAuthorizedRequest(request, queryApi);
  }
  const { idempotencyKeys } = queryApi.extra as ThunkDependencies;
  const fingerprint = JSON.stringify([request.url, request.body]);
  const key = idempotencyKeys.get(fingerprint) ?? nanoid();
  idempotencyKeys.set(fingerprint, key);
  const result = await sendAuthorizedRequest({ ...request, headers: { 'Idempotency-Key': key } }, queryApi);
  if (!result.error) {
    idempotencyKeys.delete(fingerprint);
  }
  return result;
};
