import { readConfiguration } from '../../functions/configuration';

test('names each missing setting', () => {
  expect(() => readConfiguration({ SMTP_HOST: 'smtp.saoek.test', SMTP_PORT: '587', SMTP_USER: ' ' })).toThrow(
    /SIGN_IN_CODE_SECRET, SMTP_USER, SMTP_PASSWORD, MAIL_FROM/,
  );
});

test('refuses a short code secret', () => {
  expect(() => readConfiguration({ SIGN_IN_CODE_SECRET: 'short' })).toThrow(/SIGN_IN_CODE_SECRET/);
});
