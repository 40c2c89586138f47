/** Each row is a clause id, an English summary and a Thai summary. */
export const ACI_318_CLAUSES = [
  ['ACI 5.3', 'Load combinations for strength design.', 'ชุดตัวคูณน้ำหนักบรรทุกสำหรับการออกแบบวิธีกำลัง'],
  [
    'ACI 8.4.4.2',
    'Part of the column moment adds shear stress to the punching perimeter.',
    'โมเมนต์จากเสาส่วนหนึ่งเพิ่มหน่วยแรงเฉือนบนเส้นรอบรูปวิกฤต',
  ],
  [
    'ACI 8.6.1.1',
    'Flexural steel is at least 0.0018 of the gross section.',
    'เหล็กเสริมรับแรงดัดต้องไม่น้อยกว่า 0.0018 ของหน้าตัดรวม',
  ],
  [
    'ACI 8.6.1.2',
    'A high punching stress raises the minimum steel around the column.',
    'เมื่อหน่วยแรงเฉือนทะลุสูง ต้องเพิ่มเหล็กเสริมขั้นต่ำรอบเสา',
  ],
  [
    'ACI 8.7.2',
    'Bars must be neither too close to place concrete nor too far apart to control cracks.',
    'ระยะเรียงเหล็กต้องไม่ชิดจนเทคอนกรีตไม่ได้ และไม่ห่างจนคุมรอยร้าวไม่ได้',
  ],
  [
    'ACI 13.2.6.2',
    'Footings on soil may neglect the size effect in shear.',
    'ฐานรากแผ่ไม่ต้องคิดผลของขนาดในการคำนวณกำลังรับแรงเฉือน',
  ],
  [
    'ACI 13.2.7',
    'The critical section for moment is at the column face, and shear is measured from there.',
    'หน้าตัดวิกฤตของโมเมนต์อยู่ที่ขอบเสา และวัดหน้าตัดแรงเฉือนจากแนวเดียวกัน',
  ],
  [
    'ACI 13.3.1.1',
    'The base area comes from service loads and the allowable soil pressure.',
    'พื้นที่ฐานรากคำนวณจากน้ำหนักใช้งานและกำลังแบกทานที่ยอมให้ของดิน',
  ],
  [
    'ACI 13.3.1.2',
    'The effective depth is at least 150 mm on soil and 300 mm on piles (13.4.6.1).',
    'ความลึกประสิทธิผลไม่น้อยกว่า 150 มม. สำหรับฐานรากแผ่ และ 300 มม. สำหรับฐานรากเสาเข็ม (13.4.6.1)',
  ],
  [
    'ACI 13.3.3.3',
    'A rectangular footing concentrates its short bars in a central band.',
    'ฐานรากสี่เหลี่ยมผืนผ้าต้องมีเหล็กด้านสั้นหนาแน่นในแถบกลาง',
  ],
  [
    'ACI 13.4.1.1',
    'The number of piles comes from service loads and the safe pile loads.',
    'จำนวนเสาเข็มคำนวณจากน้ำหนักใช้งานและน้ำหนักปลอดภัยของเสาเข็ม',
  ],
  [
    'ACI 13.4.6',
    'Pile caps: a pile near a section counts in part, and close piles need the CRSI limit at the column face.',
    'ฐานรากเสาเข็ม: เสาเข็มใกล้หน้าตัดวิกฤตคิดแรงบางส่วน และเสาเข็มที่ชิดเสาต้องตรวจขีดจำกัดที่ขอบเสาตาม CRSI',
  ],
  [
    'ACI 16.3',
    'Dowels carry tension and excess compression, and are at least 0.005 of the column area.',
    'เหล็กเดือยรับแรงดึงและแรงอัดส่วนเกิน และต้องไม่น้อยกว่า 0.005 ของหน้าตัดเสา',
  ],
  ['ACI 21.2.2', 'A footing section must be tension-controlled.', 'หน้าตัดฐานรากต้องควบคุมด้วยแรงดึง'],
  ['ACI 22.2', 'Flexural strength from the rectangular stress block.', 'กำลังรับแรงดัดจากการกระจายหน่วยแรงอัดรูปสี่เหลี่ยม'],
  [
    'ACI 22.5.5.1',
    'One-way shear strength without stirrups depends on the steel ratio and the size effect.',
    'กำลังรับแรงเฉือนทางเดียวเมื่อไม่มีเหล็กปลอกขึ้นกับอัตราส่วนเหล็กเสริมและผลของขนาด',
  ],
  [
    'ACI 22.6.5.2',
    'Punching shear strength on a perimeter half the effective depth from the loaded area.',
    'กำลังรับแรงเฉือนทะลุบนเส้นรอบรูปที่ห่างจากพื้นที่รับแรงครึ่งหนึ่งของความลึกประสิทธิผล',
  ],
  ['ACI 22.8.3.2', 'Bearing strength of the concrete under a column.', 'กำลังแบกทานของคอนกรีตใต้เสา'],
  ['ACI 25.4.2', 'Development length of a straight bar in tension.', 'ระยะฝังของเหล็กตรงรับแรงดึง'],
  ['ACI 25.4.3', 'Development length of a standard hook in tension.', 'ระยะฝังของของอมาตรฐานรับแรงดึง'],
  [
    'ACI 25.4.9',
    'Development length of a bar in compression; a hook adds nothing.',
    'ระยะฝังของเหล็กรับแรงอัด โดยไม่นับของอ',
  ],
];
