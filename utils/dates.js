// Dates are formatted in code, because Hermes on iOS prints Buddhist-era dates incorrectly.
const MONTH_NAMES = {
  en: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  th: ['ม.ค.', 'ก.พ.', 'มี.ค.', 'เม.ย.', 'พ.ค.', 'มิ.ย.', 'ก.ค.', 'ส.ค.', 'ก.ย.', 'ต.ค.', 'พ.ย.', 'ธ.ค.'],
};
const BUDDHIST_ERA_OFFSET = 543;

export function formatDate(timestamp, language) {
  const date = new Date(timestamp);
  const year = date.getFullYear() + (language === 'th' ? BUDDHIST_ERA_OFFSET : 0);
  return `${date.getDate()} ${MONTH_NAMES[language][date.getMonth()]} ${year}`;
}

export function formatTime(timestamp) {
  const date = new Date(timestamp);
  return [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Formats a timestamp as today or yesterday with its time, or else as its date. */
export function formatRecentDate(timestamp, t, language, now = Date.now()) {
  const yesterday = new Date(now);
  yesterday.setDate(yesterday.getDate() - 1);
  const day = new Date(timestamp).toDateString();
  if (day === new Date(now).toDateString()) return t('common:today', { time: formatTime(timestamp) });
  if (day === yesterday.toDateString()) return t('common:yesterday', { time: formatTime(timestamp) });
  return formatDate(timestamp, language);
}
