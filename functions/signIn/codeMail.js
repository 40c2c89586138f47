const TEXTS = {
  en: {
    subject: 'Your SaoEk sign-in code',
    instruction: 'Enter this code in SaoEk to sign in:',
    getExpiry: (minutes) => `It works once and expires in ${minutes} minutes. Do not share it with anyone.`,
    notice: 'If you did not ask for this code, you can ignore this e-mail.',
  },
  th: {
    subject: 'รหัสเข้าสู่ระบบเสาเอกของคุณ',
    instruction: 'กรอกรหัสนี้ในแอปเสาเอกเพื่อเข้าสู่ระบบ:',
    getExpiry: (minutes) => `รหัสนี้ใช้ได้ครั้งเดียวและหมดอายุใน ${minutes} นาที โปรดอย่าบอกรหัสนี้กับผู้อื่น`,
    notice: 'หากคุณไม่ได้ขอรหัสนี้ ไม่ต้องดำเนินการใด ๆ',
  },
};

/** Returns the subject and bodies of the sign-in mail. They contain no text from the request. */
export function composeCodeMail({ code, language, lifetimeMinutes }) {
  const { subject, instruction, getExpiry, notice } = TEXTS[language];
  const expiry = getExpiry(lifetimeMinutes);
  return {
    subject,
    text: [instruction, code, expiry, notice].join('\n\n'),
    html: `<div lang="${language}" style="font-family: sans-serif; line-height: 1.6; color: #0F172A">
      <p>${instruction}</p>
      <p style="font-size: 32px; font-weight: 600; letter-spacing: 6px">${code}</p>
      <p>${expiry}</p>
      <p style="color: #475569">${notice}</p>
    </div>`,
  };
}
