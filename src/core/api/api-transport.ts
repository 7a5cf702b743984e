import type { AxiosAdapter } from 'axios';

/** The parts of the API client that depend on the runtime. */
export interface ApiTransport {
  /** The `adapter` option of the axios instance. */
  adapter: AxiosAdapter | 'xhr';
  /** Returns the `data` of a request that sends `json` with `Content-Encoding: gzip`. */
  createGzipBody(json: string): Promise<string | ArrayBuffer>;
}
