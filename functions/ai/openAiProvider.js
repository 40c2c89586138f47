import { OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { InvalidReplyError } from './invalidReplyError.js';

/**
 * Creates the AI provider for any service that follows OpenAI's protocol. `getSettings` returns
 * `{ baseUrl, apiKey, chatModel, imageModel }`. docs/assistant.md describes the interface.
 */
export function createOpenAiProvider(getSettings) {
  function createClient() {
    const { baseUrl, apiKey } = getSettings();
    return new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });
  }

  async function generateObject({ task, instructions, messages, schema, maxOutputTokens, timeoutMs }) {
    // `parse` throws for a truncated, filtered or malformed reply. The client's own timeout ends at the response
    // headers, whereas the signal also covers the body.
    const completion = await createClient().chat.completions.parse(
      {
        model: getSettings().chatModel,
        messages: [{ role: 'system', content: instructions }, ...messages],
        response_format: zodResponseFormat(schema, task),
        max_completion_tokens: maxOutputTokens,
      },
      { signal: AbortSignal.timeout(timeoutMs) },
    );
    const message = completion.choices[0]?.message;
    if (!message?.parsed) throw new InvalidReplyError(message?.refusal ? 'refused' : 'empty');
    return { output: message.parsed, tokenCount: completion.usage?.total_tokens ?? 0 };
  }

  async function generateImage({ prompt, timeoutMs }) {
    const response = await createClient().images.generate(
      { model: getSettings().imageModel, prompt, n: 1, size: '1536x1024', quality: 'medium', output_format: 'jpeg' },
      { signal: AbortSignal.timeout(timeoutMs) },
    );
    const content = response.data?.[0]?.b64_json;
    if (!content) throw new InvalidReplyError('empty');
    return { bytes: Buffer.from(content, 'base64') };
  }

  return { generateObject, generateImage };
}
