const MPA_PER_KSC = 0.0980665;

/** In kN/m³. */
export const CONCRETE_UNIT_WEIGHT = 24;

/** Thai grades in ksc. Design uses the cylinder strength; suppliers quote the cube strength. */
export const CONCRETE_GRADES = {
  cylinder210: { cylinder: 210, cube: 240 },
  cylinder240: { cylinder: 240, cube: 280 },
  cylinder250: { cylinder: 250, cube: 300 },
  cylinder280: { cylinder: 280, cube: 320 },
  cylinder300: { cylinder: 300, cube: 350 },
  cylinder350: { cylinder: 350, cube: 400 },
};

/** TIS 24 grades, with the minimum slab steel of the 2567 notification. */
export const REBAR_GRADES = {
  SD30: { fy: 295, minimumSteelRatio: 0.002 },
  SD40: { fy: 390, minimumSteelRatio: 0.0018 },
  SD50: { fy: 490, minimumSteelRatio: 0.0018 },
};

export const BAR_DIAMETERS = [12, 16, 20, 25, 28, 32];

/** Returns `{ fc, fy, minimumSteelRatio }`, with strengths in MPa. */
export function getMaterials({ concreteGrade, rebarGrade }) {
  return { fc: CONCRETE_GRADES[concreteGrade].cylinder * MPA_PER_KSC, ...REBAR_GRADES[rebarGrade] };
}

export function getBarArea(diameter) {
  return (Math.PI * diameter * diameter) / 4;
}
