/** Each row is a clause id, an English summary and a Thai summary. */
export const AISC_DG31_CLAUSES = [
  [
    'DG31 3.2',
    'The tees at an opening carry the global moment as axial force and the shear as Vierendeel bending.',
    'หน้าตัดตัวทีที่ช่องเปิดรับโมเมนต์ของคานเป็นแรงตามแกน และรับแรงเฉือนเป็นการดัดแบบวีเรนดีล',
  ],
  [
    'DG31 3.4',
    'Horizontal shear bends the web post between two openings and can buckle it.',
    'แรงเฉือนแนวนอนดัดเอวระหว่างช่องเปิดและอาจทำให้โก่งเดาะ',
  ],
  [
    'DG31 3.4.1',
    'Web-post buckling curves of castellated beams, for cuts near 45° and 60°.',
    'เส้นโค้งการโก่งเดาะของเอวระหว่างช่องเปิดในคานฉลุรูหกเหลี่ยม สำหรับมุมตัดใกล้ 45° และ 60°',
  ],
  [
    'DG31 3.4.2',
    'Web-post buckling of cellular beams, for S/Do of 1.08 to 1.5 and dg/Do of 1.25 to 1.75.',
    'การโก่งเดาะของเอวระหว่างช่องเปิดในคานฉลุรูกลม สำหรับ S/Do 1.08 ถึง 1.5 และ dg/Do 1.25 ถึง 1.75',
  ],
  [
    'DG31 3.5',
    'Horizontal shear in a post, and vertical shear in the net and gross sections.',
    'แรงเฉือนแนวนอนในเอวระหว่างช่องเปิด และแรงเฉือนแนวดิ่งในหน้าตัดสุทธิและหน้าตัดรวม',
  ],
  [
    'DG31 3.6',
    'Flexure and lateral-torsional buckling of the whole beam follow AISC 360 chapter F.',
    'การดัดและการโก่งเดาะด้านข้างร่วมกับการบิดของคานทั้งตัวเป็นไปตาม AISC 360 บท F',
  ],
  [
    'DG31 3.7',
    'Deflection uses 90 % of the moment of inertia of the net section.',
    'ระยะแอ่นตัวคำนวณจากโมเมนต์ความเฉื่อย 90 % ของหน้าตัดสุทธิ',
  ],
  [
    'DG31 4.1',
    'Geometry and section properties of a castellated beam (Example 4.1).',
    'รูปทรงและคุณสมบัติหน้าตัดของคานฉลุรูหกเหลี่ยม (ตัวอย่าง 4.1)',
  ],
  [
    'DG31 4.2',
    'Geometry and section properties of a cellular beam (Example 4.2).',
    'รูปทรงและคุณสมบัติหน้าตัดของคานฉลุรูกลม (ตัวอย่าง 4.2)',
  ],
  ['AISC J4', 'Shear yielding of a plate element.', 'การครากด้วยแรงเฉือนของแผ่นเหล็ก'],
  [
    'AISC J10',
    'A concentrated force can yield, cripple or sway an unstiffened web.',
    'แรงกระทำเป็นจุดอาจทำให้เอวที่ไม่มีแผ่นเสริมคราก ยู่ หรือโก่งเดาะออกด้านข้าง',
  ],
];
