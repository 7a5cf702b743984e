import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createHash } from 'node:crypto';

import type { components } from '@/core/api/schema';

export interface FakeResponse {
  status: number;
  body?: string;
  headers?: Record<string, string>;
}

/** `forward` lets the server handle the request. A rejection is a lost connection. */
type Interceptor = (
  forward: () => FakeResponse,
  request: InternalAxiosRequestConfig,
) => FakeResponse | Promise<FakeResponse>;

/** The routes of server/openapi.yaml in memory, without rate and size limits. */
export interface FakeApiServer {
  handleRequest: AxiosAdapter;
  /** The stored JSON by email address. */
  snapshots: Map<string, string>;
  /** The unused sign-in code by email address. */
  codes: Map<string, string>;
  expireTokens(): void;
  interceptNextRequest(interceptor: Interceptor): void;
}

export function createErrorResponse(
  status: number,
  code: components['schemas']['ErrorCode'],
  headers?: FakeResponse['headers'],
): FakeResponse {
  return { status, headers, body: JSON.stringify({ code, message: code }) };
}

function createEtag(json: string): string {
  return `"${createHash('sha256').update(json).digest('hex')}"`;
}

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('request aborted'))),
  );
}

export function createFakeApiServer(): FakeApiServer {
  const snapshots = new Map<string, string>();
  const codes = new Map<string, string>();
  const userIds = new Map<string, string>();
  const emailsByAuthorization = new Map<unknown, string>();
  const interceptors: Interceptor[] = [];
  let codeCount = 0;

  function requestCode({ email }: components['schemas']['RequestCodeRequest']): FakeResponse {
    codes.set(email, String(123455 + ++codeCount));
    return { status: 204 };
  }

  function verifyCode({ email, code }: components['schemas']['VerifyCodeRequest']): FakeResponse {
    if (codes.get(email) !== code) return createErrorResponse(401, 'invalid_code');
    const token = `token-${code}`;
    const userId = userIds.get(email) ?? `user-${code}`;
    codes.delete(email);
    userIds.set(email, userId);
    emailsByAuthorization.set(`Bearer ${token}`, email);
    return { status: 200, body: JSON.stringify({ token, userId }) };
  }

  function putBackup(email: string, { data, headers }: InternalAxiosRequestConfig): FakeResponse {
    const storedEtag = snapshots.has(email) ? createEtag(snapshots.get(email)) : null;
    const isRefused =
      (headers.has('If-Match') && headers.get('If-Match') !== storedEtag) ||
      (headers.has('If-None-Match') && storedEtag !== null);
    if (isRefused) return createErrorResponse(412, 'precondition_failed');
    snapshots.set(email, data);
    return { status: 204, headers: { etag: createEtag(data) } };
  }

  function getBackup(email: string): FakeResponse {
    const body = snapshots.get(email);
    if (body === undefined) return createErrorResponse(404, 'snapshot_not_found');
    return { status: 200, body, headers: { etag: createEtag(body) } };
  }

  function deleteAccount(email: string): FakeResponse {
    userIds.delete(email);
    snapshots.delete(email);
    return { status: 204 };
  }

  function routeRequest(request: InternalAxiosRequestConfig): FakeResponse {
    const route = `${request.method} ${request.url}`;
    if (route === 'post /auth/request-code') return requestCode(JSON.parse(request.data));
    if (route === 'post /auth/verify') return verifyCode(JSON.parse(request.data));
    const email = emailsByAuthorization.get(request.headers.get('Authorization'));
    if (!userIds.has(email)) return createErrorResponse(401, 'invalid_token');
    if (route === 'put /backup') return putBackup(email, request);
    if (route === 'get /backup') return getBackup(email);
    if (route === 'delete /account') return deleteAccount(email);
    return createErrorResponse(404, 'route_not_found');
  }

  return {
    snapshots,
    codes,
    expireTokens: () => emailsByAuthorization.clear(),
    interceptNextRequest: (interceptor) => void interceptors.push(interceptor),
    async handleRequest(request) {
      const interceptor: Interceptor = interceptors.shift() ?? ((forward) => forward());
      const {
        status,
        body = '',
        headers = {},
      } = await Promise.race([
        interceptor(() => routeRequest(request), request),
        rejectOnAbort(request),
      ]);
      const response = { status, statusText: '', data: body, headers, config: request };
      if (status < 400) return response;
      throw new AxiosError(`status=${status}`, undefined, request, undefined, response);
    },
  };
}
