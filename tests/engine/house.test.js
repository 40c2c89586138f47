import { changeStyle, DEFAULT_HOUSE, HOUSE_STYLES, ROOF_TYPES } from '@saoek/engine/house/parameters.js';
import { drawHouseSketch } from '@saoek/engine/house/sketch.js';

test("a change of style brings that style's roof and colours", () => {
  expect(changeStyle(DEFAULT_HOUSE, 'modern')).toMatchObject({ roofType: 'flat', wallColor: 'white' });
});

test('a change of style keeps a colour that the user chose', () => {
  expect(changeStyle({ ...DEFAULT_HOUSE, wallColor: 'sage' }, 'modern').wallColor).toBe('sage');
});

test.each([
  { storeys: 3 },
  { bedrooms: 4 },
  { bathrooms: 3 },
  { style: 'loft' },
  { roofType: 'flat' },
  { wallColor: 'sage' },
  { roofColor: 'blue' },
])('the sketch follows %j', (change) => {
  expect(drawHouseSketch({ ...DEFAULT_HOUSE, ...change }).layers).not.toEqual(drawHouseSketch(DEFAULT_HOUSE).layers);
});

test.each(HOUSE_STYLES)('every %s sketch has finite points and valid colours', (style) => {
  const houses = ROOF_TYPES.flatMap((roofType) =>
    [1, 3].map((storeys) => ({ ...DEFAULT_HOUSE, style, roofType, storeys })),
  );
  const isValid = ({ fill, polygons }) => /^#[\da-f]{6}$/i.test(fill) && polygons.flat(2).every(Number.isFinite);
  expect(houses.flatMap((house) => drawHouseSketch(house).layers).filter((layer) => !isValid(layer))).toEqual([]);
});
