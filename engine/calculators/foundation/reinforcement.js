// The bars of a footing, in N, mm and MPa. A mat is the bars of one `face` (bottom or top): a layer for each axis, of
// one diameter, evenly spaced.
import {
  getGeneralTensionLength,
  getHookFactors,
  getHookLength,
  getSimplifiedTensionLength,
} from '../../standards/aci-318-19/development.js';
import {
  getCentralBandFraction,
  getMinimumSteelArea,
  getPunchingSteelArea,
  getRequiredSteelArea,
} from '../../standards/aci-318-19/flexure.js';
import { getSizeEffectFactor, getSteelAreaForShear } from '../../standards/aci-318-19/shear.js';
import { MM_PER_M, N_PER_KN, NMM_PER_KNM } from '../../utils/numbers.js';
import { AXES, OTHER_AXIS } from './grid.js';
import { BAR_DIAMETERS, getBarArea } from './materials.js';
import { analyzePunching } from './punching.js';

// The spacings in mm between which bars are chosen. A larger bar is preferred below the middle one.
const MAXIMUM_DESIGN_SPACING = 250;
const PREFERRED_SPACING = 150;
const MINIMUM_DESIGN_SPACING = 100;

// Steel that flexure or a minimum requires may be placed closer, down to this gap.
const MINIMUM_DESIGN_CLEAR_SPACING = 50;
const MINIMUM_BAR_COUNT = 3;

// Beyond this multiple of the steel that flexure needs, a thicker footing is a cheaper source of shear strength.
const SHEAR_STEEL_LIMIT = 1.5;

/** The long bars lie outermost. A square footing takes the inner depth both ways, so its layers may be swapped. */
function getEffectiveDepth({ size, thickness, cover, bottomCover }, face, axis, diameter) {
  const isOutermost = size[axis] > size[OTHER_AXIS[axis]];
  return thickness - (face === 'bottom' ? bottomCover : cover) - (isOutermost ? 0.5 : 1.5) * diameter;
}

export function getMeanDepth({ thickness, bottomCover }, diameter) {
  return thickness - bottomCover - diameter;
}

/** Returns the steel area that a layer needs for flexure, the minimums and, in short bars, the central band. */
export function getGoverningSteelArea(slab, { axis, b, d, moment }, punching, steps) {
  const { fc, fy, minimumSteelRatio } = slab.materials;
  const minimumArea = getMinimumSteelArea({ b, h: slab.thickness, ratio: minimumSteelRatio }, steps);
  // The strip of 8.6.1.2 sets the density of the whole layer, because the bars are evenly spaced.
  const punchingArea = punching?.isClosed
    ? getPunchingSteelArea(
        { vuv: punching.directStress, bSlab: b, b0: punching.b0, αs: punching.αs, λs: punching.λs, fc, fy },
        steps,
      )
    : 0;
  const flexuralArea = getRequiredSteelArea({ b, d, Mu: moment.value * NMM_PER_KNM, fc, fy });
  const β = Math.max(1, b / slab.size[axis]);
  const bandArea = flexuralArea * β * getCentralBandFraction(β);
  const area = Math.max(minimumArea, punchingArea, bandArea);
  if (steps) {
    const formula = 'A_req = max(A_min, A_p, A_f * 2 * β / (β + 1))';
    const values = { A_min: minimumArea, A_p: punchingArea, A_f: flexuralArea, β };
    steps.add('flexuralSteelArea', 'A_f', {}, flexuralArea, 'mm²', 'ACI 22.2');
    steps.add('requiredSteelArea', formula, values, area, 'mm²', 'ACI 13.3.3.3');
  }
  return area;
}

export function getAvailableLength({ size, column, cover }, axis) {
  return (size[axis] - column[axis]) / 2 - cover;
}

export function getStraightLength({ thickness, cover, materials }, { face, diameter: db, spacing }, steps) {
  const ψt = face === 'top' && thickness - cover > 300 ? 1.3 : 1;
  const bar = { db, fc: materials.fc, fy: materials.fy, ψt, cb: Math.min(cover + db / 2, spacing / 2) };
  const isTableShorter = spacing >= 3 * db && getSimplifiedTensionLength(bar) < getGeneralTensionLength(bar);
  return (isTableShorter ? getSimplifiedTensionLength : getGeneralTensionLength)(bar, steps);
}

export function getHookedLength({ cover, materials }, { diameter: db, spacing }, steps) {
  const { ψr, ψo } = getHookFactors({ db, spacing, sideCover: cover });
  return getHookLength({ db, fc: materials.fc, fy: materials.fy, ψr, ψo }, steps);
}

function describeSection(slab, face, axis, diameter) {
  const b = slab.size[OTHER_AXIS[axis]];
  const d = getEffectiveDepth(slab, face, axis, diameter);
  return { axis, b, d, moment: slab.moments[axis][face], spread: b - 2 * slab.cover - diameter };
}

/** Returns the smallest bar that is not crowded, among those whose hooks fit. */
function selectDiameter(slab, face) {
  const stressedAxes = AXES.filter((axis) => slab.moments[axis][face].value > 0);
  const availableLength = Math.min(...stressedAxes.map((axis) => getAvailableLength(slab, axis)));
  let selected = BAR_DIAMETERS[0];
  for (const diameter of BAR_DIAMETERS) {
    if (getHookedLength(slab, { diameter, spacing: MINIMUM_DESIGN_SPACING }) > availableLength) break;
    selected = diameter;
    const isUncrowded = AXES.every((axis) => {
      const section = describeSection(slab, face, axis, diameter);
      return getGoverningSteelArea(slab, section) <= getBarArea(diameter) * (section.spread / PREFERRED_SPACING + 1);
    });
    if (isUncrowded) break;
  }
  return selected;
}

function selectBarCount(slab, section, diameter, shear, punching) {
  const { b, d, spread } = section;
  const requiredArea = getGoverningSteelArea(slab, section, punching);
  const λs = getSizeEffectFactor(d, !slab.cap);
  const shearArea = getSteelAreaForShear({ b, d, Vu: shear.value * N_PER_KN, fc: slab.materials.fc, λs });
  const affordableArea = slab.isThicknessLocked ? shearArea : Math.min(shearArea, SHEAR_STEEL_LIMIT * requiredArea);
  const countBars = (area, spacing) =>
    Math.min(Math.ceil(area / getBarArea(diameter)), Math.floor(spread / spacing) + 1);
  return Math.max(
    countBars(requiredArea, diameter + MINIMUM_DESIGN_CLEAR_SPACING),
    countBars(affordableArea, MINIMUM_DESIGN_SPACING),
    Math.ceil(spread / MAXIMUM_DESIGN_SPACING) + 1,
    MINIMUM_BAR_COUNT,
  );
}

/** Returns the locked `diameter` of the mat at `face`, and its locked bar counts along `x` and `y`. */
export function getMatLocks(locks, face) {
  return face === 'bottom'
    ? { diameter: locks.barDiameter, x: locks.barCountX, y: locks.barCountY }
    : { diameter: locks.topBarDiameter, x: locks.topBarCountX, y: locks.topBarCountY };
}

/** Returns `{ diameter, layers, punching }`. `locks` are those of the footing. */
export function designMat(slab, face, locks) {
  const matLocks = getMatLocks(locks, face);
  const diameter = matLocks.diameter ?? selectDiameter(slab, face);
  const punching = face === 'bottom' ? analyzePunching(slab, getMeanDepth(slab, diameter)) : null;
  const layers = AXES.map((axis) => {
    const section = describeSection(slab, face, axis, diameter);
    const { b, d, moment, spread } = section;
    const shear = slab.statics.getShears(axis, d / MM_PER_M)[face];
    const count = matLocks[axis] ?? selectBarCount(slab, section, diameter, shear, punching);
    const spacing = spread / (count - 1);
    // The bars of a cap act as ties between the piles, so they always end in hooks.
    const isHooked =
      Boolean(slab.cap) || getStraightLength(slab, { face, diameter, spacing }) > getAvailableLength(slab, axis);
    return { face, axis, b, d, moment, shear, diameter, count, spacing, isHooked, As: count * getBarArea(diameter) };
  });
  return { diameter, layers, punching };
}
