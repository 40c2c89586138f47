import { pebDefinition } from '../peb/definition';
import { trussDefinition } from '../truss/definition';

// docs/architecture.md describes what a definition supplies.
export const CALCULATOR_DEFINITIONS = {
  truss: trussDefinition,
  peb: pebDefinition,
};
