import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

function runDev(...flags) {
  return promisify(execFile)(process.execPath, ['scripts/dev.mjs', ...flags], { env: {} });
}

test('refuses the real AI provider on a network', async () => {
  await expect(runDev('--real-ai', '--lan')).rejects.toThrow(/--real-ai cannot be used with --lan/);
});

test("refuses the real AI provider without the provider's settings", async () => {
  await expect(runDev('--real-ai')).rejects.toThrow(/AI_BASE_URL, AI_API_KEY, AI_CHAT_MODEL/);
});
