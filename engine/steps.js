import { formatNumber, formatQuantity } from './utils/format.js';

/**
 * Collects the calculation steps of one check. A function that computes a capacity takes an optional recorder as its
 * last parameter and calls `steps?.add(...)`, so an ordinary run builds no steps.
 *
 * `formula` is `symbol = expression`, or a symbol alone for a given or tabulated value. An expression uses the keys of
 * `values`, the operators + - * / ^, and pi, sqrt, min, max and abs. An underscore starts a subscript. The tests
 * evaluate each expression and compare it with `value`, so a printed formula cannot differ from the computed one.
 */
function createStepRecorder() {
  const items = [];
  return {
    items,
    add(name, formula, values, value, unit, clause) {
      const [symbol, expression = null] = formula.split(' = ');
      items.push({ name, symbol, expression, values, value, unit, clause });
    },
  };
}

/** Returns the steps that `calculate(recorder)` records. */
export function recordSteps(calculate) {
  const recorder = createStepRecorder();
  calculate(recorder);
  return recorder.items;
}

const TOKEN_PATTERN = /\^\([^()]*\)|\^[\d.]+|[A-Za-zΑ-ω][A-Za-z0-9Α-ω_']*| \* |./g;
const TOKEN_TEXT = { pi: 'π', sqrt: '√', '-': '−', '^2': '²', '^3': '³' };

function formatToken(token, values) {
  if (token in TOKEN_TEXT) return [{ text: TOKEN_TEXT[token] }];
  if (token === ' * ') return [{ text: values ? ' × ' : ' ' }];
  if (token.startsWith('^')) {
    const exponent = formatExpression(token.replace(/[\^()]/g, ''), values);
    return [{ text: joinSpans(exponent).replaceAll(' / ', '/'), script: 'superscript' }];
  }
  if (values && token in values) {
    const text = formatNumber(values[token], 4);
    return [{ text: values[token] < 0 ? `(${text})` : text }];
  }
  const [base, ...subscripts] = token.split('_');
  return subscripts.length > 0
    ? [{ text: base }, { text: subscripts.join(','), script: 'subscript' }]
    : [{ text: base }];
}

/** Converts `expression` to text spans `{ text, script? }`. With `values`, each variable prints as its number. */
function formatExpression(expression, values) {
  const spans = [];
  for (const span of expression.match(TOKEN_PATTERN).flatMap((token) => formatToken(token, values))) {
    const previous = spans.at(-1);
    if (previous && !previous.script && !span.script) previous.text += span.text;
    else spans.push(span);
  }
  return spans;
}

function joinSpans(spans) {
  return spans.map((span) => span.text).join('');
}

/** Returns the display form of a step: the `formula` spans, the `substitution` spans or null, and the `result` text. */
export function formatStep({ symbol, expression, values, value, unit }) {
  return {
    formula: formatExpression(expression ? `${symbol} = ${expression}` : symbol),
    substitution: expression ? formatExpression(expression, values) : null,
    result: formatQuantity(value, unit),
  };
}
