/** Each row is a clause id, an English summary and a Thai summary. */
export const SCI_P355_CLAUSES = [
  [
    'P355 3.2',
    'The two tees at an opening resist the global moment by axial force, and share the shear.',
    'หน้าตัดตัวทีทั้งสองที่ช่องเปิดรับโมเมนต์ของคานด้วยแรงตามแกน และร่วมกันรับแรงเฉือน',
  ],
  [
    'P355 3.4',
    'Vierendeel bending of a circular opening is checked on a rectangle of 0.45 by 0.9 diameters.',
    'การดัดแบบวีเรนดีลของช่องเปิดกลมตรวจสอบด้วยสี่เหลี่ยมเทียบเท่าขนาด 0.45 × 0.9 เท่าของเส้นผ่านศูนย์กลาง',
  ],
  [
    'P355 3.5',
    'A web post resists horizontal shear, and buckles as an equivalent strut.',
    'เอวระหว่างช่องเปิดรับแรงเฉือนแนวนอน และโก่งเดาะเสมือนท่อนรับแรงอัดเทียบเท่า',
  ],
  ['P355 6', 'Web openings add to the deflection of the solid beam.', 'ช่องเปิดในเอวทำให้คานแอ่นตัวมากกว่าคานเอวตัน'],
  [
    'EC0 6.10',
    'The fundamental combination: 1.35 times the dead load plus 1.5 times the live load.',
    'ชุดน้ำหนักบรรทุกพื้นฐาน: 1.35 เท่าของน้ำหนักบรรทุกคงที่ บวก 1.5 เท่าของน้ำหนักบรรทุกจร',
  ],
  [
    'EC3-1 6.3.2',
    'Lateral-torsional buckling reduces the bending resistance between braces.',
    'การโก่งเดาะด้านข้างร่วมกับการบิดลดกำลังดัดระหว่างจุดค้ำยัน',
  ],
  [
    'EC3-5 5',
    'Shear resistance of a web, reduced for shear buckling.',
    'กำลังรับแรงเฉือนของเอว ลดลงตามการโก่งเดาะจากแรงเฉือน',
  ],
  ['EC3-5 6', 'Resistance of an unstiffened web to a force on one flange.', 'กำลังของเอวที่ไม่มีแผ่นเสริมต่อแรงกระทำเป็นจุดบนปีก'],
  [
    'EC3-5 7.2',
    'A force on the compression flange and bending share the strength of the web.',
    'แรงกระทำเป็นจุดบนปีกรับแรงอัดและโมเมนต์ดัดใช้กำลังของเอวร่วมกัน',
  ],
];
