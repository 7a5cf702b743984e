import { AxiosError, getAdapter } from 'axios';
import { create } from 'zustand';

import type { ApiTransport } from '@/core/api/api-transport';

import { usePreviewOptions } from '../preview-options.store';

/** Counts finished requests for a sign-in code. The dev panel fetches the code after each one. */
export const useCodeRequests = create(() => ({ requestCount: 0 }));

const sendRequest = getAdapter('xhr');

export const previewApiTransport: ApiTransport = {
  async adapter(request) {
    if (usePreviewOptions.getState().network === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    try {
      return await sendRequest(request);
    } finally {
      if (request.url?.endsWith('auth/request-code')) {
        useCodeRequests.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
      }
    }
  },
  createGzipBody(json) {
    const gzipStream = new Blob([json]).stream().pipeThrough(new CompressionStream('gzip'));
    return new Response(gzipStream).arrayBuffer();
  },
};
