import { type AxiosAdapter, AxiosError } from 'axios';

import type { ErrorResponse } from '../../src/services/generated';

export const API_URL = 'http://api.invalid';

export interface ApiRequest {
  /** Such as "POST /slips/42/settle". */
  route: string;
  /** The value of `{id}` in the path. */
  id: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

export type Handler = (request: ApiRequest) => unknown;

/** Throw it from a handler to answer with an error. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorResponse['code'],
    readonly details: object = {},
  ) {
    super(code);
  }
}

/** Answers an axios client from handlers, with no network. */
export class InMemoryRouter {
  isReachable = true;
  readonly requests: ApiRequest[] = [];
  private readonly routes: { pattern: RegExp; handler: Handler }[] = [];
  private lostResponsePattern: RegExp | null = null;
  private heldResponses: { pattern: RegExp; released: Promise<void> } | null = null;

  /** Registers `handler` for a route such as "GET /slips/{id}". The latest registration wins. */
  handle(route: string, handler: Handler): void {
    this.routes.unshift({ pattern: compileRoute(route), handler });
  }

  refuse(route: string, status: number, code: ErrorResponse['code'], details?: object): void {
    this.handle(route, () => {
      throw new Refusal(status, code, details);
    });
  }

  listRequests(route: string): ApiRequest[] {
    return this.requests.filter(request => compileRoute(route).test(request.route));
  }

  /** Lets the next request to `route` take effect, but time out. */
  loseNextResponse(route: string): void {
    this.lostResponsePattern = compileRoute(route);
  }

  /** Lets requests to `route` take effect, and returns the function that releases their responses. */
  holdResponses(route: string): () => void {
    let resolveRelease: () => void;
    const released = new Promise<void>(resolve => (resolveRelease = resolve));
    this.heldResponses = { pattern: compileRoute(route), released };
    return () => resolveRelease();
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const url = new URL(config.url ?? '');
    const route = `${config.method?.toUpperCase()} ${url.pathname}`;
    const { status, data } = await this.dispatchRequest({
      route,
      query: Object.fromEntries(url.searchParams),
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    if (this.heldResponses?.pattern.test(route)) await this.heldResponses.released;
    if (this.lostResponsePattern?.test(route)) {
      this.lostResponsePattern = null;
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(data) };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };

  /** Throws a `Refusal` if the caller may not make `request`. */
  protected authorizeRequest?(request: ApiRequest): void;

  private async dispatchRequest(
    fields: Omit<ApiRequest, 'id'>,
  ): Promise<{ status: number; data: unknown }> {
    const match = this.routes.find(({ pattern }) => pattern.test(fields.route));
    const request = { ...fields, id: match?.pattern.exec(fields.route)?.[1] ?? '' };
    this.requests.push(request);
    try {
      if (!match) throw new Refusal(404, 'not_found');
      this.authorizeRequest?.(request);
      return { status: 200, data: await match.handler(request) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, details } = error;
      return { status, data: { code, message: code, ...details } };
    }
  }
}

function compileRoute(route: string): RegExp {
  return new RegExp(`^${route.replace('{id}', '([^/]+)')}$`);
}
