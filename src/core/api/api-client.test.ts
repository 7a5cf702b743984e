import { createErrorResponse, createFakeApiServer } from '../../../test/fakes/fake-api-server';
import { createFakeApiTransport } from '../../../test/fakes/fake-api-transport';
import { createApiClient } from './api-client';

function createClientWithServer() {
  const server = createFakeApiServer();
  const transport = createFakeApiTransport();
  transport.setHandler(server.handleRequest);
  return { server, transport, api: createApiClient('https://api.regulars.test', transport) };
}

const STORED_RESPONSE = { status: 204, headers: { etag: '"new"' } };

beforeEach(() => jest.useFakeTimers());

describe('createApiClient', () => {
  it.each([
    [null, { 'If-None-Match': '*' }],
    ['"abc"', { 'If-Match': '"abc"' }],
  ])('sends exactly one precondition for the ETag %s', async (etag, expectedHeaders) => {
    const { api, server, transport } = createClientWithServer();
    server.interceptNextRequest(() => STORED_RESPONSE);

    await api.putBackup('token', '{}', etag);

    const headers = Object.entries(transport.requests[0].headers);
    expect(Object.fromEntries(headers.filter(([name]) => name.startsWith('If-')))).toEqual(
      expectedHeaders,
    );
  });

  it.each([
    ["the server's error", createErrorResponse(503, 'server_busy'), 'server_busy'],
    ["a proxy's 502 page", { status: 502, body: '<html>' }, 'unexpected_response'],
    ["a proxy's 413 page", { status: 413, body: '<html>' }, 'payload_too_large'],
    ["a captive portal's page", { status: 200, body: '<html>' }, 'unexpected_response'],
  ])('maps %s to a code', async (_, response, expectedCode) => {
    const { api, server } = createClientWithServer();
    server.interceptNextRequest(() => response);

    await expect(api.putBackup('token', '{}', null)).rejects.toMatchObject({ code: expectedCode });
  });

  it('finishes an upload that takes 27 s and makes progress every 9 s', async () => {
    const { api, server } = createClientWithServer();
    server.interceptNextRequest(async (_, request) => {
      for (const progress of [0.3, 0.6, 1]) {
        await jest.advanceTimersByTimeAsync(9000);
        request.onUploadProgress({ progress });
      }
      return STORED_RESPONSE;
    });

    expect(await api.putBackup('token', '{}', null)).toBe('"new"');
  });

  it('aborts after 10 s without progress', async () => {
    const { api, server } = createClientWithServer();
    server.interceptNextRequest(async () => {
      await jest.advanceTimersByTimeAsync(10_000);
      return STORED_RESPONSE;
    });

    await expect(api.putBackup('token', '{}', null)).rejects.toMatchObject({
      code: 'no_connection',
    });
  });
});
