import axios, { type AxiosInstance, isAxiosError } from 'axios';

import { hasErrorCode } from './apiErrors';
import type { AppDependencies } from './dependencies';
import { client } from './generated/client.gen';
import { attachIdempotencyKeys } from './idempotency';
import type { TokenManager } from './tokens';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set by the generated client on each route that needs an access token. */
    security?: unknown;
    accessToken?: string;
    memberId?: string | null;
    isAuthRetry?: boolean;
  }
}

const REQUEST_TIMEOUT_MS = 12_000;

/** Points the generated API client at the server, and returns its axios instance. */
export function configureHttpClient(
  { apiUrl, httpAdapter, storage }: Pick<AppDependencies, 'apiUrl' | 'httpAdapter' | 'storage'>,
  tokens: TokenManager,
  getMemberId: () => string | null,
): AxiosInstance {
  const http = axios.create({ adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });
  attachIdempotencyKeys(http, storage, getMemberId);
  attachAccessTokens(http, tokens, getMemberId);
  client.setConfig({ baseURL: apiUrl, axios: http });
  return http;
}

/** Sends the access token, and after a 401 refreshes it and repeats the request once. */
function attachAccessTokens(
  http: AxiosInstance,
  tokens: TokenManager,
  getMemberId: () => string | null,
): void {
  http.interceptors.request.use(async request => {
    if (request.security) {
      request.memberId = getMemberId();
      request.accessToken = await tokens.getAccessToken();
      request.headers.setAuthorization(`Bearer ${request.accessToken}`);
    }
    return request;
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    const request = isAxiosError(error) ? error.config : undefined;
    if (!hasErrorCode(error, 'not_authenticated') || !request?.accessToken || request.isAuthRetry) {
      throw error;
    }
    // The response can arrive after another member has signed in on this phone.
    if (request.memberId !== getMemberId()) throw error;
    tokens.discardAccessToken(request.accessToken);
    return http.request({ ...request, isAuthRetry: true });
  });
}
