import { z } from 'zod';

/** The settings that come from Secret Manager. The others come from functions/.env. */
export const SECRET_NAMES = ['SIGN_IN_CODE_SECRET', 'SMTP_PASSWORD'];

const requiredText = z.string().trim().min(1);

const configurationSchema = z.object({
  SIGN_IN_CODE_SECRET: z.string().min(32),
  SMTP_HOST: requiredText,
  SMTP_PORT: z.coerce.number().int().positive(),
  SMTP_USER: requiredText,
  SMTP_PASSWORD: requiredText,
  MAIL_FROM: requiredText,
});

/** Returns the server's settings from `environment`, or throws an error that names each missing or invalid one. */
export function readConfiguration(environment) {
  const parsed = configurationSchema.safeParse(environment);
  if (!parsed.success) {
    const names = parsed.error.issues.map((issue) => issue.path[0]);
    throw new Error(`Missing or invalid settings: ${names.join(', ')}. See docs/deployment.md.`);
  }
  return parsed.data;
}
