// A loopback server that follows OpenAI's documented protocol, for tests of the production provider.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createOpenAiProvider } from '../../functions/ai/openAiProvider';

export function respondWithJson(body, status = 200) {
  return (response) => response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function respondWithCompletion({ content = null, refusal = null, finishReason = 'stop' }) {
  return respondWithJson({
    id: 'chatcmpl-test',
    object: 'chat.completion',
    created: 0,
    model: 'test-chat-model',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content, refusal } }],
    usage: { prompt_tokens: 30, completion_tokens: 12, total_tokens: 42 },
  });
}

export function respondWithError(status, code) {
  return respondWithJson({ error: { message: code, type: code, param: null, code } }, status);
}

/**
 * Runs the server for a test file. A test sets `respond(response)`, calls `provider`, the production provider that is
 * connected to the server, and reads `requests`, each of which is `{ url, headers, body }`.
 */
export function setUpModelServer() {
  const httpServer = createServer(async (request, response) => {
    modelServer.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    modelServer.respond(response);
  });
  const modelServer = {
    provider: createOpenAiProvider(() => ({
      baseUrl: `http://127.0.0.1:${httpServer.address().port}/v1`,
      apiKey: 'test-key',
      chatModel: 'test-chat-model',
      imageModel: 'test-image-model',
    })),
  };

  beforeAll(() => once(httpServer.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => {
    modelServer.requests = [];
  });
  afterAll(() => {
    httpServer.closeAllConnections();
    httpServer.close();
  });
  return modelServer;
}
