/** Each row is a clause id, an English summary and a Thai summary. */
export const AISC_DG25_CLAUSES = [
  [
    'DG25 1.1',
    'The method covers tapers up to 15°, flanges no thinner than the web, and flange widths of at least a seventh of the web depth.',
    'วิธีนี้ใช้กับมุมเรียวไม่เกิน 15° ปีกหนาไม่น้อยกว่าเอว และปีกกว้างอย่างน้อยหนึ่งในเจ็ดของความลึกเอว',
  ],
  [
    'DG25 5.3',
    'A tapered member in compression uses its elastic buckling load in the column curve, with slender plates reduced at each section.',
    'ชิ้นส่วนเรียวรับแรงอัดใช้แรงโก่งเดาะอิลาสติกในเส้นโค้งกำลังเสา และลดพื้นที่ของแผ่นชะลูดทีละหน้าตัด',
  ],
  [
    'DG25 5.4',
    'A tapered member in bending is checked at each section for the buckling stress of its unbraced compression flange.',
    'ชิ้นส่วนเรียวรับโมเมนต์ดัดต้องตรวจทุกหน้าตัดด้วยหน่วยแรงโก่งเดาะของปีกรับแรงอัดในช่วงที่ไม่มีค้ำยัน',
  ],
];
