// Net quantities of the footings and of their pedestals up to ground level. Waste and working space are the BOQ's.
import { STEEL_DENSITY } from '../../sections/library.js';
import { MM_PER_M, sumBy } from '../../utils/numbers.js';
import { DOWEL_INSET } from './dowels.js';
import { getBarArea } from './materials.js';

/** The thickness of the lean concrete, and of the sand below it, in mm. */
export const BEDDING_THICKNESS = 50;

// In bar diameters: the bend and tail of a standard hook, and the lap of a dowel above ground level.
export const HOOK_LENGTH = 14;
const LAP_LENGTH = 40;

const TIE = { name: 'RB9', diameter: 9, spacing: 200 };
const STEEL_KG_PER_MM3 = STEEL_DENSITY / MM_PER_M ** 3;

function listMatBars({ sizeX, sizeY }, mat, cover) {
  if (!mat) return [];
  const getLength = (size, isHooked) => size - 2 * cover + (isHooked ? 2 * HOOK_LENGTH * mat.diameter : 0);
  const length = mat.countX * getLength(sizeX, mat.isHookedX) + mat.countY * getLength(sizeY, mat.isHookedY);
  return [{ name: `DB${mat.diameter}`, diameter: mat.diameter, length }];
}

/** Lists the bars of one footing as `{ name, diameter, length }`, with the total length in mm. */
function listBars(type, cover) {
  const { baseDepth, bottomCover, columnSizeX, columnSizeY, dowels } = type;
  const embeddedHeight = baseDepth - bottomCover;
  const dowelLength = embeddedHeight + (HOOK_LENGTH + LAP_LENGTH) * dowels.diameter;
  const tieLength =
    2 * (columnSizeX + columnSizeY) - 8 * (DOWEL_INSET - dowels.diameter) + 2 * HOOK_LENGTH * TIE.diameter;
  return [
    ...listMatBars(type, type.bottomBars, cover),
    ...listMatBars(type, type.topBars, cover),
    { name: `DB${dowels.diameter}`, diameter: dowels.diameter, length: dowels.count * dowelLength },
    { name: TIE.name, diameter: TIE.diameter, length: Math.ceil(embeddedHeight / TIE.spacing) * tieLength },
  ];
}

function listRebarQuantities({ cover, rebarGrade }, types) {
  const rowsByName = new Map();
  for (const type of types) {
    for (const { name, diameter, length } of listBars(type, cover)) {
      const grade = name === TIE.name ? 'SR24' : rebarGrade;
      const row = rowsByName.get(name) ?? {
        id: `rebar-${name}`,
        kind: 'rebar',
        variant: name,
        grade,
        diameter,
        length: 0,
        quantity: 0,
        unit: 'kg',
      };
      row.length += (type.count * length) / MM_PER_M;
      row.quantity += type.count * length * getBarArea(diameter) * STEEL_KG_PER_MM3;
      rowsByName.set(name, row);
    }
  }
  return [...rowsByName.values()].sort((first, second) => first.diameter - second.diameter);
}

export function listFoundationQuantities(inputs, types) {
  const sumAreas = (getArea) => sumBy(types, (type) => type.count * getArea(type)) / MM_PER_M ** 2;
  const sumVolumes = (getVolume) => sumAreas(getVolume) / MM_PER_M;
  const getPlanArea = (type) => type.sizeX * type.sizeY;
  const getPedestalHeight = (type) => type.baseDepth - type.thickness;
  const getPitDepth = (type) => type.baseDepth + 2 * BEDDING_THICKNESS;

  const excavation = sumVolumes((type) => getPlanArea(type) * getPitDepth(type));
  const pits = types.map((type) => ({
    sizeX: type.sizeX / MM_PER_M,
    sizeY: type.sizeY / MM_PER_M,
    depth: getPitDepth(type) / MM_PER_M,
    count: type.count,
  }));
  const bedding = sumVolumes((type) => getPlanArea(type) * BEDDING_THICKNESS);
  const concrete = sumVolumes(
    (type) => getPlanArea(type) * type.thickness + type.columnSizeX * type.columnSizeY * getPedestalHeight(type),
  );
  const formwork = sumAreas(
    (type) =>
      2 * (type.sizeX + type.sizeY) * type.thickness +
      2 * (type.columnSizeX + type.columnSizeY) * getPedestalHeight(type),
  );
  const pileCount = sumBy(types, (type) => type.count * (type.piles?.count ?? 0));
  const { pileType, pileSize, pileLength } = inputs;
  return [
    { id: 'excavation', kind: 'excavation', pits, quantity: excavation, unit: 'm³' },
    {
      id: 'pile',
      kind: 'pile',
      variant: pileType,
      size: pileSize,
      length: pileLength,
      quantity: pileCount,
      unit: 'pile',
    },
    { id: 'sand', kind: 'sand', quantity: bedding, unit: 'm³' },
    { id: 'leanConcrete', kind: 'leanConcrete', quantity: bedding, unit: 'm³' },
    { id: 'concrete', kind: 'concrete', variant: inputs.concreteGrade, quantity: concrete, unit: 'm³' },
    { id: 'formwork', kind: 'formwork', quantity: formwork, unit: 'm²' },
    ...listRebarQuantities(inputs, types),
  ].filter((row) => row.quantity > 0);
}
