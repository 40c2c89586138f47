/** Each row is a clause id, an English summary and a Thai summary. */
export const AISC_360_CLAUSES = [
  [
    'AISC B3',
    'The factored load effect must not exceed the design strength.',
    'ผลของน้ำหนักบรรทุกที่คูณตัวคูณแล้วต้องไม่เกินกำลังออกแบบ',
  ],
  [
    'AISC B4',
    'Width-to-thickness limits classify plates; welded tubes use 0.93 of the nominal wall.',
    'จำแนกแผ่นเหล็กด้วยอัตราส่วนความกว้างต่อความหนา ท่อเชื่อมใช้ความหนา 0.93 เท่าของค่าระบุ',
  ],
  [
    'AISC C1',
    'The structure and each of its members must be stable, with second-order effects included.',
    'โครงสร้างและชิ้นส่วนทุกชิ้นต้องมีเสถียรภาพ โดยรวมผลลำดับที่สองด้วย',
  ],
  [
    'AISC C2',
    'Direct analysis finds the required strengths to second order, with reduced stiffness and notional loads.',
    'วิธีวิเคราะห์โดยตรงหาแรงภายในด้วยการวิเคราะห์ลำดับที่สอง โดยลดสติฟเนสและใส่แรงสมมติ',
  ],
  [
    'AISC D1',
    'A tension member should have a slenderness L/r of at most 300.',
    'ชิ้นส่วนรับแรงดึงควรมีความชะลูด L/r ไม่เกิน 300',
  ],
  [
    'AISC D2',
    'Tensile strength is the lower of gross yielding and net rupture.',
    'กำลังรับแรงดึงคือค่าที่น้อยกว่าระหว่างการครากของหน้าตัดรวมกับการขาดของหน้าตัดสุทธิ',
  ],
  [
    'AISC D3',
    'Shear lag reduces the net area when only part of the section is connected.',
    'ลดพื้นที่สุทธิด้วยตัวคูณ U เมื่อต่อยึดหน้าตัดเพียงบางส่วน',
  ],
  [
    'AISC E2',
    'Effective length sets the slenderness Lc/r, which should be at most 200.',
    'ความยาวประสิทธิผลกำหนดความชะลูด Lc/r ซึ่งควรไม่เกิน 200',
  ],
  [
    'AISC E3',
    'The column curve gives the flexural buckling strength from the elastic buckling stress.',
    'เส้นโค้งกำลังเสาให้กำลังต้านการโก่งเดาะจากหน่วยแรงโก่งเดาะอิลาสติก',
  ],
  [
    'AISC E4',
    'Open sections can buckle by twisting, alone or together with bending.',
    'หน้าตัดเปิดอาจโก่งเดาะแบบบิด หรือแบบบิดร่วมกับการดัด',
  ],
  [
    'AISC E5',
    'A single angle loaded through one leg uses a larger effective slenderness.',
    'เหล็กฉากเดี่ยวที่รับแรงผ่านขาเดียวใช้ความชะลูดประสิทธิผลที่สูงขึ้น',
  ],
  [
    'AISC E6',
    'Connector spacing raises the slenderness of a built-up member.',
    'ระยะห่างของตัวยึดทำให้ความชะลูดของชิ้นส่วนประกอบเพิ่มขึ้น',
  ],
  [
    'AISC E7',
    'Slender plates in compression count only their effective width.',
    'แผ่นชะลูดที่รับแรงอัดคิดเฉพาะความกว้างประสิทธิผล',
  ],
  ['AISC F1', 'The factor Cb credits a moment that varies between braces.', 'ตัวคูณ Cb คิดผลของโมเมนต์ที่ไม่คงที่ระหว่างจุดค้ำยัน'],
  [
    'AISC F2',
    'Compact I-sections and channels: yielding and lateral-torsional buckling.',
    'หน้าตัด I และรางน้ำแบบอัดแน่น: การครากและการโก่งเดาะด้านข้างร่วมกับการบิด',
  ],
  [
    'AISC F3',
    'I-sections with a compact web and thinner flanges: flange local buckling.',
    'หน้าตัด I ที่เอวอัดแน่นแต่ปีกบาง: การโก่งเดาะเฉพาะที่ของปีก',
  ],
  [
    'AISC F4',
    'I-sections with a noncompact web reach only part of the plastic moment.',
    'หน้าตัด I ที่เอวไม่อัดแน่นรับโมเมนต์พลาสติกได้เพียงบางส่วน',
  ],
  [
    'AISC F5',
    'I-sections with a slender web lose bending strength as the web buckles.',
    'หน้าตัด I ที่เอวชะลูดมีกำลังดัดลดลงเมื่อเอวโก่งเดาะ',
  ],
  ['AISC F6', 'I-sections and channels bent about the minor axis.', 'หน้าตัด I และรางน้ำที่ดัดรอบแกนรอง'],
  [
    'AISC F7',
    'Square and rectangular tubes: yielding, wall buckling and lateral-torsional buckling.',
    'เหล็กกล่อง: การคราก การโก่งเดาะของผนัง และการโก่งเดาะด้านข้างร่วมกับการบิด',
  ],
  ['AISC F8', 'Pipes in bending: yielding and wall buckling.', 'ท่อกลมรับโมเมนต์ดัด: การครากและการโก่งเดาะของผนัง'],
  ['AISC F9', 'Tees and double angles bent in their plane of symmetry.', 'หน้าตัดตัวทีและเหล็กฉากคู่ที่ดัดในระนาบสมมาตร'],
  [
    'AISC F10',
    'Single angles in bending: yielding, lateral-torsional buckling and leg buckling.',
    'เหล็กฉากเดี่ยวรับโมเมนต์ดัด: การคราก การโก่งเดาะด้านข้าง และการโก่งเดาะของขา',
  ],
  [
    'AISC F13',
    'An unstiffened web has a slenderness h/tw of at most 260 and at most 0.40 E/Fy.',
    'เอวที่ไม่มีแผ่นเสริมกำลังต้องมีความชะลูด h/tw ไม่เกิน 260 และไม่เกิน 0.40 E/Fy',
  ],
  ['AISC G2', 'Shear strength of the web of an I-section or channel.', 'กำลังรับแรงเฉือนของเอวหน้าตัด I และรางน้ำ'],
  ['AISC G3', 'Shear strength of an angle leg or tee stem.', 'กำลังรับแรงเฉือนของขาเหล็กฉากและเอวตัวที'],
  ['AISC G4', 'Shear strength of a square or rectangular tube.', 'กำลังรับแรงเฉือนของเหล็กกล่อง'],
  ['AISC G5', 'Shear strength of a pipe.', 'กำลังรับแรงเฉือนของท่อกลม'],
  [
    'AISC H1',
    'Axial force and bending share the strength of a symmetric member.',
    'แรงตามแกนและโมเมนต์ดัดใช้กำลังของชิ้นส่วนสมมาตรร่วมกัน',
  ],
  [
    'AISC H2',
    'For an unsymmetric member, the axial and bending ratios add directly.',
    'ชิ้นส่วนไม่สมมาตรให้รวมอัตราส่วนแรงตามแกนกับโมเมนต์ดัดโดยตรง',
  ],
  [
    'AISC L3',
    'Drift under service loads must not impair the cladding or the use of the building.',
    'การเคลื่อนตัวด้านข้างภายใต้น้ำหนักใช้งานต้องไม่กระทบผนังหรือการใช้อาคาร',
  ],
  [
    'AISC A-8',
    'The factors B1 and B2 amplify first-order moments for compression along the member and for sway.',
    'ตัวคูณ B1 และ B2 ขยายโมเมนต์ลำดับที่หนึ่งเนื่องจากแรงอัดในชิ้นส่วนและการเซ',
  ],
  [
    'AISC A-7',
    'The effective length method applies while sway amplifies the drift by at most 1.5.',
    'วิธีความยาวประสิทธิผลใช้ได้เมื่อผลลำดับที่สองขยายการเซไม่เกิน 1.5 เท่า',
  ],
];
