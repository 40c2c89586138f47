import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createFunctionsClient } from '../../../services/functions';

let server;

async function connectClient(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createFunctionsClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, getIdToken: () => 'token' });
}

async function echoRequest(request, response) {
  const result = { url: request.url, authorization: request.headers.authorization, body: await text(request) };
  response.end(JSON.stringify({ result }));
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('call sends the data with the ID token', async () => {
  const client = await connectClient(echoRequest);
  expect(await client.call('chat', { text: 'Hi' })).toEqual({
    url: '/api-chat',
    authorization: 'Bearer token',
    body: '{"data":{"text":"Hi"}}',
  });
});

test('callPublic sends no token', async () => {
  const client = await connectClient(echoRequest);
  expect(await client.callPublic('requestCode')).not.toHaveProperty('authorization');
});

test("a refusal carries the server's reason and details", async () => {
  const body = JSON.stringify({ error: { details: { reason: 'rateLimited', retryAfterSeconds: 30 } } });
  const client = await connectClient((_request, response) => response.writeHead(429).end(body));
  await expect(client.call('chat')).rejects.toMatchObject({
    reason: 'rateLimited',
    details: { retryAfterSeconds: 30 },
  });
});

test.each([
  ['timeout', 'no response', () => {}],
  ['unreachable', 'a dropped connection', (request) => request.socket.destroy()],
  ['unreachable', 'a captive portal', (_request, response) => response.end('<html></html>')],
  ['signedOut', 'status 401', (_request, response) => response.writeHead(401).end()],
  ['unknown', 'status 500', (_request, response) => response.writeHead(500).end()],
])('the reason is %s after %s', async (reason, _name, handleRequest) => {
  const client = await connectClient(handleRequest);
  await expect(client.call('chat', {}, { timeout: reason === 'timeout' ? 50 : 20000 })).rejects.toMatchObject({
    reason,
  });
});
