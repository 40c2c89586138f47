import { PAID_TIERS, PERIODS } from '@saoek/engine/plans.js';
import { z } from 'zod';

/** The settings that come from Secret Manager. The others come from functions/.env. */
export const SECRET_NAMES = ['SIGN_IN_CODE_SECRET', 'SMTP_PASSWORD', 'AI_API_KEY'];

const requiredText = z.string().trim().min(1);

const pricesSchema = z.record(z.enum(PAID_TIERS), z.record(z.enum(PERIODS), z.int().positive()));

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const aiSchema = z.object({
  AI_BASE_URL: z.url(),
  AI_API_KEY: requiredText,
  AI_CHAT_MODEL: requiredText,
  AI_IMAGE_MODEL: requiredText,
});

const configurationSchema = z.object({
  SIGN_IN_CODE_SECRET: z.string().min(32),
  SMTP_HOST: requiredText,
  SMTP_PORT: z.coerce.number().int().positive(),
  SMTP_USER: requiredText,
  SMTP_PASSWORD: requiredText,
  MAIL_FROM: requiredText,
  PLAN_PRICES: z.preprocess(parseJson, pricesSchema),
  ...aiSchema.shape,
});

function parseSettings(schema, environment) {
  const parsed = schema.safeParse(environment);
  if (!parsed.success) {
    const names = [...new Set(parsed.error.issues.map((issue) => issue.path[0]))];
    throw new Error(`Missing or invalid settings: ${names.join(', ')}. See docs/deployment.md.`);
  }
  return parsed.data;
}

/** Returns the server's settings from `environment`, or throws an error that names each missing or invalid one. */
export function readConfiguration(environment) {
  return parseSettings(configurationSchema, environment);
}

/** Returns the settings of `createOpenAiProvider`, and throws like `readConfiguration`. */
export function readAiSettings(environment) {
  const settings = parseSettings(aiSchema, environment);
  return {
    baseUrl: settings.AI_BASE_URL,
    apiKey: settings.AI_API_KEY,
    chatModel: settings.AI_CHAT_MODEL,
    imageModel: settings.AI_IMAGE_MODEL,
  };
}
