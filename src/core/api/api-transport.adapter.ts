import type { ApiTransport } from './api-transport';

export const deviceApiTransport: ApiTransport = {
  adapter: 'xhr',
  // React Native compresses a string body natively when Content-Encoding is gzip. For a binary
  // body Android would remove that header.
  createGzipBody: async (json) => json,
};
