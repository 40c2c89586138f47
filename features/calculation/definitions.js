import { cellularDefinition } from '../cellular/definition';
import { foundationDefinition } from '../foundation/definition';
import { pebDefinition } from '../peb/definition';
import { simpleDefinition } from '../simple/definition';
import { trussDefinition } from '../truss/definition';

// docs/architecture.md describes what a definition supplies.
export const CALCULATOR_DEFINITIONS = {
  truss: trussDefinition,
  cellular: cellularDefinition,
  peb: pebDefinition,
  simple: simpleDefinition,
  foundation: foundationDefinition,
};
