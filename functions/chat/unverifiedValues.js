import { listClauses } from '@saoek/engine';

// A number, a clause number or a designation: 1,250.5, 22.6.5.2, E3 or SS400.
const VALUE_PATTERN = /[A-Z]*[\d๐-๙]+(?:,\d{3})*(?:\.[\d๐-๙]+)*/g;

function listValues(text) {
  return text.match(VALUE_PATTERN) ?? [];
}

/** Gives equal numbers one form, so that 1,250.0 matches 1250. */
function normalizeValue(value) {
  const number = Number(value.replaceAll(',', ''));
  return Number.isNaN(number) ? value : number;
}

/** Returns the values in the model's `text` that are in neither `calculation` nor the clause registry. */
export function findUnverifiedValues(text, calculation) {
  const { projectId: _projectId, ...facts } = calculation ?? {};
  const knownValues = new Set(listValues(JSON.stringify([facts, listClauses()], null, 1)).map(normalizeValue));
  return [...new Set(listValues(text))].filter((value) => !knownValues.has(normalizeValue(value)));
}
