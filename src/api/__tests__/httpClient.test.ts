import { startLoopbackServer } from '../../../test/loopbackServer';
import { createHttpClient, MAX_RESPONSE_BYTES } from '../httpClient';

test('sends a query with reserved characters as one parameter', async () => {
  const server = await startLoopbackServer((_request, response) => response.end('{}'));

  await createHttpClient().fetchJson(server.url, { name: 'São Paulo&count=1#+%' });

  expect([...server.requests[0].url.searchParams]).toEqual([['name', 'São Paulo&count=1#+%']]);
});

test('identifies the app in the User-Agent header', async () => {
  const server = await startLoopbackServer((_request, response) => response.end('{}'));

  await createHttpClient({ userAgent: 'Sconce/1.2.3' }).fetchJson(server.url, {});

  expect(server.requests[0].headers['user-agent']).toBe('Sconce/1.2.3');
});

test('times out when the server does not answer', async () => {
  const server = await startLoopbackServer(() => {});

  await expect(createHttpClient({ timeoutMs: 50 }).fetchJson(server.url, {})).rejects.toMatchObject({
    kind: 'timeout',
  });
});

test.each([
  ['status 429', (response) => response.writeHead(429).end(), { kind: 'refused', status: 429 }],
  ['a closed connection', (response) => response.destroy(), { kind: 'unreachable' }],
  [
    'a body over the size limit',
    (response) => response.end(' '.repeat(MAX_RESPONSE_BYTES + 1)),
    { kind: 'invalidResponse' },
  ],
])('classifies %s', async (_description, sendResponse, expectedError) => {
  const server = await startLoopbackServer((_request, response) => sendResponse(response));

  await expect(createHttpClient().fetchJson(server.url, {})).rejects.toMatchObject(expectedError);
});
