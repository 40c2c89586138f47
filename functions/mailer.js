import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10000;

/** `getSettings` returns `{ from, ...options of Nodemailer's SMTP transport }`. It is called for each message. */
export function createMailer(getSettings) {
  return {
    async sendMail(message) {
      const { from, ...smtpOptions } = getSettings();
      const transport = nodemailer.createTransport({
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
        ...smtpOptions,
      });
      await transport.sendMail({ from, ...message });
    },
  };
}
