/** The 2566 foundation regulation. Each row is a clause id, an English summary and a Thai summary. */
export const FOUNDATION_CLAUSES = [
  [
    'FR 21',
    'Piles are at least three times their size apart, centre to centre.',
    'ระยะห่างระหว่างศูนย์กลางเสาเข็มไม่น้อยกว่าสามเท่าของขนาดเสาเข็ม',
  ],
  [
    'FR 22',
    'The cap edge is at least one pile size from the pile centre.',
    'ขอบฐานรากห่างจากศูนย์กลางเสาเข็มไม่น้อยกว่าขนาดเสาเข็ม',
  ],
  [
    'FR 28',
    'With piles 75 mm out of position, a pile may carry 110 % of its safe load. Ground beams take the moment on one pile or one row.',
    'เมื่อเสาเข็มเยื้องศูนย์ 75 มม. ยอมให้รับน้ำหนักได้ร้อยละ 110 ของน้ำหนักปลอดภัย เสาเข็มเดี่ยวหรือแถวเดียวให้คานคอดินรับโมเมนต์',
  ],
  [
    'FR 31',
    'A footing needs a margin against overturning, sliding and uplift.',
    'ฐานรากต้องมีส่วนปลอดภัยต่อการพลิกคว่ำ การเลื่อนไถล และแรงถอน',
  ],
];
