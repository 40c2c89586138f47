import { DiagramsTab } from './diagrams/DiagramsTab';
import { InputsTab } from './form/InputsTab';
import { QuantitiesTab } from './results/QuantitiesTab';
import { ResultsTab } from './results/ResultsTab';

export const STANDARD_TABS = {
  inputs: { id: 'inputs', Component: InputsTab },
  results: { id: 'results', Component: ResultsTab },
  diagrams: { id: 'diagrams', Component: DiagramsTab },
  quantities: { id: 'quantities', Component: QuantitiesTab },
};
