import { z } from 'zod';
import { respondWithCompletion, respondWithError, setUpModelServer } from '../support/modelServer';

const modelServer = setUpModelServer();

function generateObject(respond, timeoutMs = 20000) {
  modelServer.respond = respond;
  return modelServer.provider.generateObject({
    task: 'greeting',
    instructions: 'Greet the user.',
    messages: [{ role: 'user', content: 'Hello' }],
    schema: z.object({ text: z.string() }),
    maxOutputTokens: 50,
    timeoutMs,
  });
}

const respondWithGreeting = respondWithCompletion({ content: '{"text":"สวัสดี"}' });

test('returns the parsed output and the token count', async () => {
  expect(await generateObject(respondWithGreeting)).toEqual({ output: { text: 'สวัสดี' }, tokenCount: 42 });
});

test('requests strict structured output from the configured model', async () => {
  await generateObject(respondWithGreeting);
  expect(modelServer.requests[0]).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer test-key' },
    body: {
      model: 'test-chat-model',
      max_completion_tokens: 50,
      messages: [
        { role: 'system', content: 'Greet the user.' },
        { role: 'user', content: 'Hello' },
      ],
      response_format: { type: 'json_schema', json_schema: { name: 'greeting', strict: true } },
    },
  });
});

test.each([
  ['a refusal', { refusal: 'I cannot help with that.' }, /refused/],
  ['a truncated reply', { content: '{"text":"complete JSON"}', finishReason: 'length' }, /length limit/],
  ['a filtered reply', { content: '{"text":""}', finishReason: 'content_filter' }, /content filter/],
  ['an empty reply', { content: '' }, /empty/],
  ['malformed JSON', { content: '{"text":' }, /JSON/],
  ['output of another shape', { content: '{"text":1}' }, /expected string/],
])('rejects %s', async (_name, completion, expectedMessage) => {
  await expect(generateObject(respondWithCompletion(completion))).rejects.toThrow(expectedMessage);
});

test.each([
  [429, 'rate_limit_exceeded'],
  [500, 'server_error'],
])('rejects status %i without a retry', async (status, code) => {
  await expect(generateObject(respondWithError(status, code))).rejects.toMatchObject({ status });
  expect(modelServer.requests).toHaveLength(1);
});

test.each([
  ['before the headers', () => {}],
  ['in the body', (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{')],
])('times out when the server hangs %s', async (_name, respond) => {
  await expect(generateObject(respond, 300)).rejects.toMatchObject({ message: expect.stringMatching(/abort/i) });
});
