// Equations are serialised as plain text, with subscripts as _{cr} and superscripts as ^{0.5}.
import { formatStep } from '@saoek/engine/steps.js';

const SCRIPT_MARKERS = { subscript: '_', superscript: '^' };

function serializeSpans(spans) {
  return spans.map(({ text, script }) => (script ? `${SCRIPT_MARKERS[script]}{${text}}` : text)).join('');
}

/** The substituted values, if any, are on a second line. */
export function formatEquation(step) {
  const { formula, substitution, result } = formatStep(step);
  const substitutionLine = substitution ? `\n= ${serializeSpans(substitution)}` : '';
  return `${serializeSpans(formula)}${substitutionLine} = ${result}`;
}

function parseLine(line) {
  return line
    .split(/([_^]\{[^}]+\})/)
    .filter(Boolean)
    .map((part) => {
      const script = Object.keys(SCRIPT_MARKERS).find((name) => part.startsWith(`${SCRIPT_MARKERS[name]}{`));
      return script ? { text: part.slice(2, -1), script } : { text: part };
    });
}

/** Returns the text spans of each line. */
export function parseEquation(equation) {
  return equation.split('\n').map(parseLine);
}
