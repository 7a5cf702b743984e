import {
  create,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { z } from 'zod';

import { ApiError, convertToApiError } from './api-error';
import type { ApiTransport } from './api-transport';
import type { components } from './schema';

type Schemas = components['schemas'];

/** `progress` is from 0 through 1. */
export type ProgressListener = (progress: number) => void;

/** Every method rejects with `ApiError`. */
export interface ApiClient {
  requestCode(request: Schemas['RequestCodeRequest']): Promise<void>;
  verifyCode(request: Schemas['VerifyCodeRequest']): Promise<Schemas['VerifyCodeResponse']>;
  /** Replaces the snapshot with `expectedEtag`, or stores the first when it is null. Resolves to the new ETag. */
  putBackup(
    token: string,
    json: string,
    expectedEtag: string | null,
    onProgress?: ProgressListener,
  ): Promise<string>;
  getBackup(
    token: string,
    onProgress?: ProgressListener,
  ): Promise<{ content: unknown; etag: string }>;
  deleteAccount(token: string): Promise<void>;
}

const IDLE_TIMEOUT_MS = 10_000;

/** The `timeout` of axios is a deadline for the whole call on Android, so it cannot detect a stall. */
const TOTAL_TIMEOUT_MS = 120_000;

const verifyResponseSchema: z.ZodType<Schemas['VerifyCodeResponse']> = z.object({
  token: z.string(),
  userId: z.string(),
});

function createAuthorization(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

function requireEtag(response: AxiosResponse): string {
  const etag: unknown = response.headers.etag;
  if (typeof etag !== 'string') throw new ApiError('unexpected_response');
  return etag;
}

export function createApiClient(baseUrl: string, transport: ApiTransport): ApiClient {
  const client = create({
    baseURL: baseUrl,
    adapter: transport.adapter,
    timeout: TOTAL_TIMEOUT_MS,
  });

  /** Aborts the request after `IDLE_TIMEOUT_MS` without a transferred byte. */
  async function sendRequest(
    request: AxiosRequestConfig,
    onProgress?: ProgressListener,
  ): Promise<AxiosResponse<unknown>> {
    const controller = new AbortController();
    const startIdleTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    let idleTimer = startIdleTimer();

    function handleProgress({ progress }: AxiosProgressEvent): void {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      if (progress !== undefined) onProgress?.(progress);
    }

    try {
      return await client.request({
        ...request,
        signal: controller.signal,
        onUploadProgress: handleProgress,
        onDownloadProgress: handleProgress,
      });
    } catch (error) {
      throw convertToApiError(error);
    } finally {
      clearTimeout(idleTimer);
    }
  }

  return {
    async requestCode(data) {
      await sendRequest({ method: 'post', url: '/auth/request-code', data });
    },
    async verifyCode(data) {
      const response = await sendRequest({ method: 'post', url: '/auth/verify', data });
      const result = verifyResponseSchema.safeParse(response.data);
      if (!result.success) throw new ApiError('unexpected_response');
      return result.data;
    },
    async putBackup(token, json, expectedEtag, onProgress) {
      const request: AxiosRequestConfig = {
        method: 'put',
        url: '/backup',
        data: await transport.createGzipBody(json),
        // The default transform would parse the whole string to check that it is JSON.
        transformRequest: [],
        headers: {
          ...createAuthorization(token),
          ...(expectedEtag === null ? { 'If-None-Match': '*' } : { 'If-Match': expectedEtag }),
          'Content-Type': 'application/json',
          'Content-Encoding': 'gzip',
        },
      };
      return requireEtag(await sendRequest(request, onProgress));
    },
    async getBackup(token, onProgress) {
      const response = await sendRequest(
        { url: '/backup', headers: createAuthorization(token) },
        onProgress,
      );
      // axios leaves malformed JSON as text. The server stores only valid JSON, so it was truncated.
      if (typeof response.data === 'string') throw new ApiError('no_connection');
      return { content: response.data, etag: requireEtag(response) };
    },
    async deleteAccount(token) {
      await sendRequest({ method: 'delete', url: '/account', headers: createAuthorization(token) });
    },
  };
}
