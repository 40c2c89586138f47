import fc from 'fast-check';
import { renderReport } from '../../../features/report/services/document/renderReport';
import { paginateFragments } from '../../../features/report/services/document/paginate';
import { createI18n } from '../../../services/i18n';

const PAGE_HEIGHT = 500;
const fragmentLists = fc.array(fc.record({ height: fc.integer({ min: 1, max: 200 }) }), {
  minLength: 1,
  size: 'medium',
});
const sumHeights = (fragments) => fragments.reduce((total, fragment) => total + fragment.height, 0);

function assertForAllFragments(predicate) {
  fc.assert(fc.property(fragmentLists, predicate), { seed: 4 });
}

describe('paginateFragments', () => {
  test('keeps every fragment in order', () => {
    assertForAllFragments((fragments) => {
      expect(paginateFragments(fragments, PAGE_HEIGHT).flat()).toEqual(fragments);
    });
  });

  test('leaves no page empty or overfull', () => {
    assertForAllFragments((fragments) =>
      paginateFragments(fragments, PAGE_HEIGHT).every((page) => page.length > 0 && sumHeights(page) <= PAGE_HEIGHT),
    );
  });

  test('moves a heading to the page of its content', () => {
    const [text, heading, content] = [{ height: 400 }, { height: 50, keepsWithNext: true }, { height: 100 }];
    expect(paginateFragments([text, heading, content], PAGE_HEIGHT)).toEqual([[text], [heading, content]]);
  });

  test("counts a table's header on each page", () => {
    const frame = { height: 150 };
    const rows = Array.from({ length: 7 }, () => ({ height: 100, frame }));
    expect(paginateFragments(rows, PAGE_HEIGHT).map((page) => page.length)).toEqual([3, 3, 1]);
  });
});

describe('renderReport', () => {
  const longTable = {
    type: 'table',
    columns: [{ title: 'Item' }, { title: 'Amount', isNumeric: true }],
    rows: Array.from({ length: 120 }, (_, index) => [`Row ${index}`, '1']),
  };

  function renderPages({ text = 'Text', blocks = [longTable] } = {}) {
    const sections = [
      { title: 'First', blocks },
      { title: 'Second', blocks: [{ type: 'paragraph', text }] },
    ];
    const { html } = renderReport({
      t: createI18n('en').getFixedT('en', 'report'),
      project: { name: text, site: text, owner: text },
      chapters: [{ name: text, toolName: 'Tool', verdict: { pass: true, title: text, detail: text }, sections }],
      detail: 'full',
      createdAt: 0,
      fonts: [],
    });
    return html.split('<section').slice(1);
  }

  test('repeats the header of a table on each of its pages', () => {
    const tablePages = renderPages().filter((page) => page.includes('Row '));
    expect(tablePages.map((page) => page.includes('<thead><tr><td>Item'))).toEqual([true, true, true]);
  });

  test('the contents give the page of each section', () => {
    const pages = renderPages();
    const pageNumber = pages.findIndex((page) => page.includes('Second</p>')) + 1;
    expect(pages[1]).toContain(`<td>Second</td><td class="number">${pageNumber}</td>`);
  });

  test('escapes the text of every block', () => {
    const text = '<script>';
    const diagram = { width: 99, height: 99, primitives: [{ type: 'text', x: 50, y: 50, text, role: 'label' }] };
    const blocks = [
      ...['subheading', 'paragraph', 'note'].map((type) => ({ type, text })),
      { type: 'bullets', items: [text] },
      { type: 'facts', title: text, facts: [[text, text]] },
      { type: 'table', columns: [{ title: text }, { title: text }], rows: [[text, text]] },
      { type: 'figures', figures: [{ title: text, caption: text, diagram }] },
    ];
    expect(renderPages({ text, blocks }).join('')).not.toContain(text);
  });
});
