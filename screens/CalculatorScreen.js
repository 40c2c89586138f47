import { ExplainButton } from '../features/assistant/components/ExplainButton';
import { AutoSizeButton } from '../features/autoSize/components/AutoSizeButton';
import { SuggestedFix } from '../features/autoSize/components/SuggestedFix';
import { AddToBoqButton, AddToBoqRow } from '../features/boq/components/sources/AddToBoq';
import { CalculatorEditor } from '../features/calculation/components/CalculatorEditor';
import { CALCULATOR_DEFINITIONS } from '../features/calculation/definitions';
import { AddFootingsRow } from '../features/foundation/components/AddFootingsRow';
import { ImportLoadsButton } from '../features/foundation/components/ImportLoadsButton';
import { ReportButton } from '../features/report/components/ReportButton';

// What other features add to every calculator. Each is a list of components that read `useEditor()`.
const SLOTS = {
  // Buttons beside Run.
  inputActions: [AutoSizeButton, ImportLoadsButton],
  // Buttons under the Results and Diagrams tabs.
  resultActions: [ExplainButton, ReportButton],
  // Rows under the verdict.
  verdictActions: [SuggestedFix],
  // Rows under the member groups.
  resultSuggestions: [AddFootingsRow, AddToBoqRow],
  // Buttons under the Quantities tab.
  quantityActions: [AddToBoqButton],
};

export function CalculatorScreen({ project }) {
  return <CalculatorEditor project={project} definition={CALCULATOR_DEFINITIONS[project.tool]} slots={SLOTS} />;
}
