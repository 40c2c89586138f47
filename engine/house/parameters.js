// The parameters of a house rendering, declared once for the app and the server.
import { z } from 'zod';

export const COUNT_RANGES = {
  storeys: { minimum: 1, maximum: 3 },
  bedrooms: { minimum: 1, maximum: 6 },
  bathrooms: { minimum: 1, maximum: 6 },
};
export const MAXIMUM_NOTE_LENGTH = 500;
export const ROOF_TYPES = ['gable', 'hip', 'monoPitch', 'flat'];

export const WALL_COLORS = {
  white: '#F8F6F1',
  cream: '#EFDFC0',
  grey: '#B9BCBD',
  sage: '#AEBFA5',
  teak: '#B57945',
  charcoal: '#4D545D',
};
export const ROOF_COLORS = {
  charcoal: '#3E4651',
  grey: '#8C96A1',
  brown: '#6F4B38',
  terracotta: '#C45A36',
  green: '#3D6B55',
  blue: '#38608F',
};

/** The usual roof and colours of each style. */
export const STYLE_DEFAULTS = {
  thaiContemporary: { roofType: 'hip', wallColor: 'cream', roofColor: 'brown' },
  modern: { roofType: 'flat', wallColor: 'white', roofColor: 'charcoal' },
  tropical: { roofType: 'hip', wallColor: 'white', roofColor: 'green' },
  loft: { roofType: 'monoPitch', wallColor: 'grey', roofColor: 'charcoal' },
  nordic: { roofType: 'gable', wallColor: 'white', roofColor: 'charcoal' },
  traditionalThai: { roofType: 'gable', wallColor: 'teak', roofColor: 'terracotta' },
};
export const HOUSE_STYLES = Object.keys(STYLE_DEFAULTS);

export const DEFAULT_HOUSE = {
  storeys: 2,
  bedrooms: 3,
  bathrooms: 2,
  style: 'thaiContemporary',
  ...STYLE_DEFAULTS.thaiContemporary,
  note: '',
};

function defineCount({ minimum, maximum }) {
  return z.int().min(minimum).max(maximum);
}

export const houseSchema = z.object({
  storeys: defineCount(COUNT_RANGES.storeys),
  bedrooms: defineCount(COUNT_RANGES.bedrooms),
  bathrooms: defineCount(COUNT_RANGES.bathrooms),
  style: z.enum(HOUSE_STYLES),
  roofType: z.enum(ROOF_TYPES),
  wallColor: z.enum(Object.keys(WALL_COLORS)),
  roofColor: z.enum(Object.keys(ROOF_COLORS)),
  note: z.string().trim().max(MAXIMUM_NOTE_LENGTH),
});

/** Returns `house` in another `style`. A roof type or colour that the user has changed is kept. */
export function changeStyle(house, style) {
  const followingDefaults = Object.entries(STYLE_DEFAULTS[style]).filter(
    ([name]) => house[name] === STYLE_DEFAULTS[house.style][name],
  );
  return { ...house, style, ...Object.fromEntries(followingDefaults) };
}
