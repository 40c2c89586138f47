import { randomUUID } from 'node:crypto';
import { calculateProject, CALCULATOR_TOOLS, explainResult, getDefaultInputs } from '@saoek/engine';
import { createFooting } from '@saoek/engine/calculators/foundation/inputs.js';
import { chatRequestSchema } from '@saoek/engine/chat.js';
import { createCalculationContext } from '../../features/assistant/services/calculationContext';
import { formatEquation, parseEquation } from '../../features/assistant/services/equationText';
import { createI18n } from '../../services/i18n';

function createContext(language, tool, inputs = getDefaultInputs(tool)) {
  const result = calculateProject(tool, inputs);
  const project = { id: randomUUID(), name: 'Test', tool, result: JSON.stringify(result) };
  return { result, calculation: createCalculationContext(createI18n(language).getFixedT(language, tool), project) };
}

function findRequestIssues(calculation) {
  const request = { threadId: randomUUID(), language: 'th', intent: 'explain', question: 'Why?', calculation };
  return chatRequestSchema.safeParse(request).error?.issues ?? [];
}

describe.each(CALCULATOR_TOOLS)('the context of %s', (tool) => {
  test.each(['th', 'en'])('is a valid request in %s', (language) => {
    expect(findRequestIssues(createContext(language, tool).calculation)).toEqual([]);
  });

  test('starts with every step of the governing check', () => {
    const { result, calculation } = createContext('en', tool);
    const governingCheck = result.checks.find((check) => check.ratio === result.maxRatio);
    const expectedEquations = explainResult(tool, result).getSteps(governingCheck).map(formatEquation);
    expect(calculation.checks[0].steps.map((step) => step.equation)).toEqual(expectedEquations);
  });

  test('has no untranslated key', () => {
    const { inputs: _inputs, ...texts } = createContext('th', tool).calculation;
    expect(JSON.stringify(texts)).not.toMatch(/\b(step|check|group|notice|assumption|excluded)\.[a-z]/);
  });
});

test('the context of the largest truss is a valid request', () => {
  const inputs = { ...getDefaultInputs('truss'), span: 80, pitch: 6, panelCount: 40, heelDepth: 3 };
  expect(findRequestIssues(createContext('th', 'truss', inputs).calculation)).toEqual([]);
});

test('the context of 100 different footings is a valid request', () => {
  const footings = Array.from({ length: 100 }, (_, index) => ({
    ...createFooting({ xIndex: index % 10, yIndex: Math.floor(index / 10) }),
    loads: { dead: { axial: 100 + 10 * index }, live: { axial: 50 }, wind: {} },
  }));
  const spacings = Array(9).fill(6);
  const inputs = { ...getDefaultInputs('foundation'), spacingsX: spacings, spacingsY: spacings, footings };
  expect(findRequestIssues(createContext('th', 'foundation', inputs).calculation)).toEqual([]);
});

test('an equation keeps its subscripts through plain text', () => {
  const step = { symbol: 'F_cr', expression: '0.877 * F_e', values: { F_e: 100 }, value: 87.7, unit: 'MPa' };
  expect(parseEquation(formatEquation(step))).toEqual([
    [{ text: 'F' }, { text: 'cr', script: 'subscript' }, { text: ' = 0.877 F' }, { text: 'e', script: 'subscript' }],
    [{ text: '= 0.877 × 100 = 87.7 MPa' }],
  ]);
});
