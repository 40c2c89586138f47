// The form groups of the selected footings. They show the first footing, and a change applies to all of them.
import { AXES } from '@saoek/engine/calculators/foundation/grid.js';
import { FOOTING_TYPES, LOAD_COMPONENTS, MAXIMUM_PILE_COUNT } from '@saoek/engine/calculators/foundation/inputs.js';
import { BAR_DIAMETERS } from '@saoek/engine/calculators/foundation/materials.js';
import { createRange } from '@saoek/engine/utils/numbers.js';
import { formatDraftNumber } from '../../../utils/parseNumber';
import { joinDetails } from '../../calculation/services/resultText';
import { OptionalNumberField } from '../components/OptionalNumberField';
import { createTonneHint } from './siteFields';

const LOAD_ICONS = { dead: 'cube-outline', live: 'people-outline', wind: 'swap-horizontal-outline' };
const LOAD_SYMBOLS = { axial: 'P', shearX: 'Vx', shearY: 'Vy', momentX: 'Mx', momentY: 'My' };

const getLoadUnit = (component) => (component.startsWith('moment') ? 'kN·m' : 'kN');

function summarizeLoad(t, load) {
  const terms = LOAD_COMPONENTS.filter((component) => load[component]).map(
    (component) => `${LOAD_SYMBOLS[component]} ${formatDraftNumber(load[component])} ${getLoadUnit(component)}`,
  );
  return joinDetails(...terms) || t('noLoad');
}

/** `indexes` are the positions of the selected footings in `values.footings`. */
export function createFootingGroups(indexes) {
  const getFooting = (values) => values.footings[indexes[0]];
  const isPileCap = (values) => getFooting(values).type === 'pile';
  const setOnAll = (path, value) => Object.fromEntries(indexes.map((index) => [`footings.${index}.${path}`, value]));

  function defineField(path, properties) {
    const name = `footings.${indexes[0]}.${path}`;
    return {
      name,
      labelKey: `field.${path.split('.').at(-1)}`,
      getLinkedValues: (value) => setOnAll(path, value),
      ...properties,
    };
  }

  function defineLoadGroup(loadCase) {
    return {
      id: `${loadCase}Load`,
      icon: LOAD_ICONS[loadCase],
      getSummary: (t, values) => summarizeLoad(t, getFooting(values).loads[loadCase]),
      fields: LOAD_COMPONENTS.map((component) =>
        defineField(`loads.${loadCase}.${component}`, {
          Component: OptionalNumberField,
          unit: getLoadUnit(component),
          placeholderKey: 'zero',
          isSigned: true,
          isWide: component === 'axial',
          getHint: component === 'axial' && (loadCase === 'wind' ? (t) => t('windHint') : createTonneHint('tonnes')),
        }),
      ),
    };
  }

  const defineNumberLock = (name, unit, isVisible) =>
    defineField(`locks.${name}`, { Component: OptionalNumberField, placeholderKey: 'automatic', unit, isVisible });

  function defineSelectLock(name, options, formatOption, isVisible) {
    const getOptions = (t) => [
      { value: undefined, label: t('automatic') },
      ...options.map((value) => ({ value, label: formatOption(value) })),
    ];
    return defineField(`locks.${name}`, { type: 'select', getOptions, isVisible });
  }

  const defineDiameterLock = (name) => defineSelectLock(name, BAR_DIAMETERS, (diameter) => `DB${diameter}`);

  return [
    {
      id: 'footing',
      fields: [
        defineField('type', {
          type: 'select',
          isWide: true,
          options: FOOTING_TYPES,
          optionKey: 'footingType',
          // The locks of one kind of footing do not suit another.
          getLinkedValues: (type, values) => ({
            ...setOnAll('type', type),
            ...(type !== getFooting(values).type && setOnAll('locks', {})),
          }),
        }),
        defineField('columnSizeX', { type: 'number', unit: 'mm' }),
        defineField('columnSizeY', { type: 'number', unit: 'mm' }),
      ],
    },
    ...Object.keys(LOAD_ICONS).map(defineLoadGroup),
    {
      id: 'locks',
      icon: 'lock-closed-outline',
      getSummary: (t, values) => {
        const count = Object.keys(getFooting(values).locks).length;
        return count > 0 ? t('lockCount', { count }) : t('allAutomatic');
      },
      fields: [
        defineSelectLock('pileCount', createRange(MAXIMUM_PILE_COUNT + 1).slice(1), String, isPileCap),
        defineNumberLock('pileSpacing', 'mm', isPileCap),
        defineNumberLock('sizeX', 'mm'),
        defineNumberLock('sizeY', 'mm'),
        defineNumberLock('thickness', 'mm'),
        defineDiameterLock('barDiameter'),
        defineNumberLock('barCountX'),
        defineNumberLock('barCountY'),
        defineNumberLock('topBarCountX'),
        defineNumberLock('topBarCountY'),
        defineDiameterLock('topBarDiameter'),
        defineDiameterLock('dowelDiameter'),
        defineNumberLock('dowelCount'),
        defineSelectLock(
          'longAxis',
          AXES,
          (axis) => axis.toUpperCase(),
          (values) => getFooting(values).type !== 'square',
        ),
      ],
    },
  ];
}
