/** Each row is a clause id, an English summary and a Thai summary. */
export const THAI_CLAUSES = [
  [
    'DPT 2.3',
    'The reference wind speed is the 50-year hourly mean, times the typhoon factor for strength.',
    'ความเร็วลมอ้างอิงคือค่าเฉลี่ยหนึ่งชั่วโมงคาบ 50 ปี คูณค่าประกอบไต้ฝุ่นเมื่อออกแบบกำลัง',
  ],
  [
    'DPT 2.2',
    'Wind pressure is the product of importance, velocity pressure, exposure, gust and pressure factors.',
    'หน่วยแรงลมคือผลคูณของค่าประกอบความสำคัญ หน่วยแรงลมอ้างอิง ค่าประกอบภูมิประเทศ ผลการกระโชก และสัมประสิทธิ์แรงลม',
  ],
  [
    'DPT 2.1',
    'The simplified method covers buildings up to 80 m high and three times their least width.',
    'วิธีอย่างง่ายใช้กับอาคารสูงไม่เกิน 80 ม. และไม่เกินสามเท่าของด้านที่แคบที่สุด',
  ],
  [
    'DPT 2.4',
    'The exposure factor grows with height and depends on the terrain upwind.',
    'ค่าประกอบภูมิประเทศเพิ่มตามความสูงและขึ้นกับสภาพภูมิประเทศด้านต้นลม',
  ],
  [
    'DPT 2.6',
    'Internal pressure depends on the openings and acts with the external pressure.',
    'แรงดันภายในขึ้นกับช่องเปิดและกระทำร่วมกับแรงลมภายนอก',
  ],
  [
    'DPT B.1',
    'Peak pressure coefficients CpCg for the main frame of a low-rise building.',
    'สัมประสิทธิ์แรงลมสูงสุด CpCg สำหรับโครงสร้างหลักของอาคารเตี้ย (รูป ข.1)',
  ],
  [
    'DPT C-5',
    'Peak pressure coefficients CpCg for purlins and sheeting, by roof zone and tributary area.',
    'สัมประสิทธิ์แรงลมสูงสุด CpCg สำหรับแปและวัสดุมุง ตามโซนหลังคาและพื้นที่รับลม (ตาราง ค-5)',
  ],
  ['MR 6', 'Service load combinations, used for soil and piles.', 'ชุดน้ำหนักบรรทุกใช้งาน สำหรับดินและเสาเข็ม'],
  [
    'MR 7',
    'Strength combinations: 1.4D + 1.7L, 0.75(1.4D + 1.7L) + 1.6W and 0.9D + 1.6W.',
    'ชุดตัวคูณน้ำหนักบรรทุกวิธีกำลัง: 1.4D + 1.7L, 0.75(1.4D + 1.7L) + 1.6W และ 0.9D + 1.6W',
  ],
  ['MR 11', 'Minimum live loads; a roof takes 50 kgf/m².', 'น้ำหนักบรรทุกจรขั้นต่ำ หลังคาใช้ 50 กก./ตร.ม.'],
  ['MR 17', 'Tabulated lateral wind pressure by height and terrain.', 'ตารางหน่วยแรงลมด้านข้างตามความสูงและสภาพภูมิประเทศ'],
  [
    'MN 8',
    'Deflection limits for roofs and floors, by ceiling type and load.',
    'ระยะแอ่นตัวที่ยอมให้ของหลังคาและพื้น ตามชนิดฝ้าและน้ำหนักบรรทุก',
  ],
  [
    'Model 1',
    'The members must fit the geometry that the analysis assumes.',
    'ขนาดชิ้นส่วนต้องสอดคล้องกับรูปทรงที่ใช้ในการวิเคราะห์',
  ],
];
