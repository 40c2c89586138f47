const SUMMARIES = {
  en: 'Stand-in reply: no model read this drawing. These are the quantities of an example house of 8 × 12 m.',
  th: 'คำตอบจากตัวจำลอง: ไม่มีโมเดลอ่านแบบนี้ ปริมาณด้านล่างเป็นของบ้านตัวอย่างขนาด 8 × 12 ม.',
};

// prettier-ignore
const ITEMS = [
  // category, unit, quantity, sheet, then the description and the assumption in each language
  ['earthwork', 'm³', 25.92, 'S-01', { en: ['Footing excavation', '12 pits of 1.2 × 1.2 m, assumed 1.5 m deep'], th: ['ขุดดินฐานราก', '12 หลุม ขนาด 1.2 × 1.2 ม. สมมติลึก 1.5 ม.'] }],
  ['concrete', 'm³', 3.6, 'S-01', { en: ['Footing concrete, 240 ksc', '12 footings of 1.0 × 1.0 × 0.3 m'], th: ['คอนกรีตฐานราก 240 ksc', 'ฐานราก 12 ฐาน ขนาด 1.0 × 1.0 × 0.3 ม.'] }],
  ['concrete', 'kg', 324, 'S-02', { en: ['Footing rebar DB12', 'Assumed 90 kg per m³ of concrete'], th: ['เหล็กเสริมฐานราก DB12', 'สมมติ 90 กก. ต่อคอนกรีต 1 ลบ.ม.'] }],
  ['roofing', 'm²', 161.66, 'A-04', { en: ['Concrete roof tiles', '10 × 14 m with eaves, at a 30° pitch'], th: ['กระเบื้องหลังคาคอนกรีต', '10 × 14 ม. รวมชายคา ความชัน 30°'] }],
  ['walls', 'm²', 96, 'A-02', { en: ['Outer brick walls', '40 m long and 3 m high, less 20% for openings'], th: ['ผนังก่ออิฐภายนอก', 'ยาว 40 ม. สูง 3 ม. หักช่องเปิด 20%'] }],
  ['openings', 'set', 8, 'A-06', { en: ['Aluminium sliding windows', 'Counted from the window schedule'], th: ['หน้าต่างบานเลื่อนอะลูมิเนียม', 'นับจากตารางหน้าต่าง'] }],
];

/** Returns a fixed draft for any drawing. A note that contains "unreadable" makes the drawing unreadable. */
export function createExampleDraft({ language, note }) {
  if (note.includes('unreadable')) return { isReadable: false, summary: '', items: [] };
  const items = ITEMS.map(([category, unit, quantity, sheet, texts]) => {
    const [description, assumption] = texts[language];
    return { category, description, sheet, assumption, unit, quantity };
  });
  return { isReadable: true, summary: SUMMARIES[language], items };
}

export function draftBoq({ instructions, messages }) {
  const { note } = JSON.parse(messages[0].content.at(-1).text);
  return createExampleDraft({ language: instructions.includes('in Thai.') ? 'th' : 'en', note });
}
