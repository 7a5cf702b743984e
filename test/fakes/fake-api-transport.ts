import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ApiTransport } from '@/core/api/api-transport';

export interface FakeApiTransport extends ApiTransport {
  /** Every request, including those made offline. */
  requests: InternalAxiosRequestConfig[];
  /** Sets the function that answers requests. With null, the initial value, the device is offline. */
  setHandler(handler: AxiosAdapter | null): void;
}

export function createFakeApiTransport(): FakeApiTransport {
  const requests: InternalAxiosRequestConfig[] = [];
  let handler: AxiosAdapter | null = null;

  return {
    requests,
    async adapter(request) {
      requests.push(request);
      if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
      return handler(request);
    },
    // As on a phone, where compression happens below axios.
    createGzipBody: async (json) => json,
    setHandler(nextHandler) {
      handler = nextHandler;
    },
  };
}
