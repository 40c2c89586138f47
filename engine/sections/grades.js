/** In MPa. */
export const STEEL_ELASTIC_MODULUS = 200000;
const STEEL_SHEAR_MODULUS = 77200;

// Yield stress in MPa for thicknesses up to 16 mm, up to 40 mm and above 40 mm; then the minimum tensile strength.
const MATERIALS = {
  SS400: { yieldStresses: [245, 235, 215], Fu: 400 },
  SM400: { yieldStresses: [245, 235, 215], Fu: 400 },
  SS490: { yieldStresses: [285, 275, 255], Fu: 490 },
  SM490: { yieldStresses: [325, 315, 295], Fu: 490 },
  SM520: { yieldStresses: [365, 355, 335], Fu: 520 },
  SS540: { yieldStresses: [400, 390], Fu: 540 },
  A36: { yieldStresses: [250, 250, 250], Fu: 400 },
  'A572-50': { yieldStresses: [345, 345, 345], Fu: 450 },
  STKR400: { yieldStresses: [245], Fu: 400 },
  STKR490: { yieldStresses: [325], Fu: 490 },
  STK400: { yieldStresses: [235], Fu: 400 },
  STK490: { yieldStresses: [315], Fu: 490 },
};
const THICKNESS_LIMITS = [16, 40, 75];

const CLASS_400 = { rectangularHss: 'STKR400', roundHss: 'STK400' };
const CLASS_490 = { rectangularHss: 'STKR490', roundHss: 'STK490' };

// Hollow sections are not made in the rolled grades, so each grade selects the hollow grades of its strength class.
const HOLLOW_GRADES = {
  SS400: CLASS_400,
  SM400: CLASS_400,
  SS490: CLASS_490,
  SM490: CLASS_490,
  SM520: CLASS_490,
  SS540: CLASS_490,
  A36: CLASS_400,
  'A572-50': CLASS_490,
};

export const STEEL_GRADES = Object.keys(HOLLOW_GRADES);

/** Returns the names of the rolled, tube and pipe materials that `steelGrade` selects. */
export function listMaterialNames(steelGrade) {
  return [steelGrade, ...Object.values(HOLLOW_GRADES[steelGrade])];
}

/** Returns `{ name, Fy, Fu, E, G }` in MPa for the shape and thickest plate of `section`. */
export function getMaterial(steelGrade, section) {
  const name = HOLLOW_GRADES[steelGrade][section.shape] ?? steelGrade;
  const thickness = section.t ?? Math.max(section.tf, section.tw);
  const { yieldStresses, Fu } = MATERIALS[name];
  const Fy = yieldStresses[THICKNESS_LIMITS.findIndex((limit) => thickness <= limit)];
  if (!Fy) throw new RangeError(`Material ${name} has no yield stress at thickness ${thickness} mm.`);
  return { name, Fy, Fu, E: STEEL_ELASTIC_MODULUS, G: STEEL_SHEAR_MODULUS };
}

// The yield stress and the tensile strength in MPa.
const COLD_FORMED_STRENGTHS = { SSC400: [245, 400], G300: [300, 340], G350: [350, 420], G450: [450, 480] };

/** The grades of the TIS lipped channels. G550 is rolled only up to 1 mm thick, and is that of every thinner channel. */
export const COLD_FORMED_GRADES = Object.keys(COLD_FORMED_STRENGTHS);

const G550_MAXIMUM_THICKNESS = 1;

/** AS/NZS 4600 1.5.1 reduces both strengths of thin G550 steel, which has little ductility. */
function getG550Strength(thickness) {
  if (thickness >= 0.9) return 550;
  return thickness >= 0.6 ? 495 : 410;
}

/** Returns `{ name, Fy, Fu, E, G, poissonRatio }` for a cold-formed section, with the moduli of AS/NZS 4600. */
export function getColdFormedMaterial(coldFormedGrade, { t }) {
  const isG550 = t <= G550_MAXIMUM_THICKNESS;
  const [Fy, Fu] = isG550 ? [getG550Strength(t), getG550Strength(t)] : COLD_FORMED_STRENGTHS[coldFormedGrade];
  return { name: isG550 ? 'G550' : coldFormedGrade, Fy, Fu, E: STEEL_ELASTIC_MODULUS, G: 80000, poissonRatio: 0.3 };
}
