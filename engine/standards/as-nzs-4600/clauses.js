/** Each row is a clause id, an English summary and a Thai summary. */
export const AS_NZS_4600_CLAUSES = [
  [
    'AS/NZS 1.5.1',
    'G550 steel thinner than 0.9 mm is designed with reduced strengths.',
    'เหล็ก G550 ที่บางกว่า 0.9 มม. ต้องลดกำลังที่ใช้ออกแบบ',
  ],
  [
    'AS/NZS 3.2.2',
    'Tensile strength is the lower of gross yielding and net rupture.',
    'กำลังรับแรงดึงคือค่าที่น้อยกว่าระหว่างการครากของหน้าตัดรวมกับการขาดของหน้าตัดสุทธิ',
  ],
  [
    'AS/NZS 3.3.6',
    'A thin web can cripple under a reaction or a point load.',
    'เอวที่บางอาจยู่ใต้แรงปฏิกิริยาหรือแรงกระทำเป็นจุด',
  ],
  [
    'AS/NZS 3.3.7',
    'Bending and a point load share the strength of the web.',
    'โมเมนต์ดัดและแรงกระทำเป็นจุดใช้กำลังของเอวร่วมกัน',
  ],
  ['AS/NZS 3.4', 'A compression member should have a slenderness of at most 200.', 'ชิ้นส่วนรับแรงอัดควรมีความชะลูดไม่เกิน 200'],
  [
    'AS/NZS 3.5.1',
    'Compression and the amplified moments about both axes add linearly.',
    'รวมอัตราส่วนแรงอัดกับโมเมนต์ที่ขยายแล้วรอบทั้งสองแกนแบบเส้นตรง',
  ],
  [
    'AS/NZS 3.5.2',
    'Tension and the moments about both axes add linearly.',
    'รวมอัตราส่วนแรงดึงกับโมเมนต์รอบทั้งสองแกนแบบเส้นตรง',
  ],
  [
    'AS/NZS 4.1.2',
    'Connector spacing raises the slenderness of two joined channels.',
    'ระยะห่างของจุดยึดทำให้ความชะลูดของเหล็กตัวซีคู่เพิ่มขึ้น',
  ],
  [
    'AS/NZS 7.2',
    'The Direct Strength Method derives strength from the yield value and three elastic buckling modes.',
    'วิธีกำลังโดยตรงหากำลังจากค่าที่จุดครากและการโก่งเดาะอิลาสติกสามรูปแบบ',
  ],
  [
    'AS/NZS 7.2.1.2',
    'Compression strength for flexural, torsional or flexural-torsional buckling.',
    'กำลังรับแรงอัดเมื่อโก่งเดาะทั้งชิ้นแบบดัด แบบบิด หรือแบบดัดร่วมกับบิด',
  ],
  [
    'AS/NZS 7.2.1.3',
    'Compression strength for local buckling with global buckling.',
    'กำลังรับแรงอัดเมื่อโก่งเดาะเฉพาะที่ร่วมกับการโก่งเดาะทั้งชิ้น',
  ],
  [
    'AS/NZS 7.2.1.4',
    'Compression strength for distortional buckling of the flanges and lips.',
    'กำลังรับแรงอัดเมื่อปีกและขอบโก่งเดาะแบบบิดเบี้ยว',
  ],
  [
    'AS/NZS 7.2.2.2',
    'Bending strength for yielding and lateral-torsional buckling.',
    'กำลังรับโมเมนต์ดัดเมื่อครากหรือโก่งเดาะด้านข้างร่วมกับการบิด',
  ],
  [
    'AS/NZS 7.2.2.3',
    'Bending strength for local buckling with lateral-torsional buckling.',
    'กำลังรับโมเมนต์ดัดเมื่อโก่งเดาะเฉพาะที่ร่วมกับการโก่งเดาะด้านข้าง',
  ],
  [
    'AS/NZS 7.2.2.4',
    'Bending strength for distortional buckling of the compression flange.',
    'กำลังรับโมเมนต์ดัดเมื่อปีกรับแรงอัดโก่งเดาะแบบบิดเบี้ยว',
  ],
  [
    'AS/NZS 7.2.3',
    'Shear strength of an unstiffened web: yielding and buckling.',
    'กำลังรับแรงเฉือนของเอวที่ไม่เสริมกำลัง: การครากและการโก่งเดาะ',
  ],
  ['AS/NZS 7.2.3.5', 'Bending and shear combine on a circular curve.', 'รวมผลของโมเมนต์ดัดกับแรงเฉือนด้วยสมการวงกลม'],
  ['AS/NZS D1.1', 'Elastic global buckling stresses in compression.', 'หน่วยแรงโก่งเดาะอิลาสติกทั้งชิ้นเมื่อรับแรงอัด'],
  [
    'AS/NZS D1.2',
    'Elastic distortional buckling stress of a lipped channel in compression.',
    'หน่วยแรงโก่งเดาะอิลาสติกแบบบิดเบี้ยวของเหล็กตัวซีเมื่อรับแรงอัด',
  ],
  ['AS/NZS D2.1', 'Elastic lateral-torsional buckling moment.', 'โมเมนต์โก่งเดาะอิลาสติกด้านข้างร่วมกับการบิด'],
  [
    'AS/NZS D2.2',
    'Elastic distortional buckling stress of a lipped channel in bending.',
    'หน่วยแรงโก่งเดาะอิลาสติกแบบบิดเบี้ยวของเหล็กตัวซีเมื่อรับโมเมนต์ดัด',
  ],
];
