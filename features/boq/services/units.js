// A known unit is stored as its key and shown in the user's language. Any other unit is stored and shown as typed.
const UNIT_SPELLINGS = {
  m: ['ม', 'เมตร', 'metre', 'meter'],
  'm²': ['m2', 'sqm', 'ตรม', 'ตารางเมตร'],
  'm³': ['m3', 'cum', 'ลบม', 'ลูกบาศก์เมตร', 'คิว'],
  kg: ['กก', 'กิโลกรัม'],
  tonne: ['t', 'ton', 'ตัน'],
  pile: ['piles', 'ต้น'],
  piece: ['pc', 'pcs', 'ชิ้น'],
  set: ['sets', 'ชุด'],
  lumpSum: ['lumpsum', 'ls', 'เหมา'],
};

export const UNITS = Object.keys(UNIT_SPELLINGS);

/** Returns the key of a known unit, ignoring case, points and spaces, or else the trimmed `text`. */
export function parseUnit(text) {
  const spelling = text.toLowerCase().replace(/[.\s]/g, '');
  return UNITS.find((unit) => unit === spelling || UNIT_SPELLINGS[unit].includes(spelling)) ?? text.trim();
}

/** The optional `count` selects the plural. */
export function formatUnit(t, unit, count) {
  return UNITS.includes(unit) ? t(`unit.${unit}`, { count }) : unit;
}
