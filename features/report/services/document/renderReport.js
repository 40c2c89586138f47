import { formatDate } from '../../../../utils/dates';
import { layOutBlocks, layOutText } from './blocks';
import { layOutCover, layOutSignatures } from './cover';
import { escapeHtml } from './html';
import { PAGE } from './metrics';
import { paginateFragments, renderFragments } from './paginate';
import { renderStylesheet } from './stylesheet';
import { layOutTable } from './table';

/** A fragment with a `contentsEntry` is listed in the contents. */
function layOutHeading(number, title) {
  const text = `${number}\u00a0\u00a0${title}`;
  return layOutText('heading', text, { keepsWithNext: true, contentsEntry: { number, title } });
}

function layOutSections(sections, numberPrefix) {
  return sections.flatMap(({ title, blocks }, index) => [
    layOutHeading(`${numberPrefix}${index + 1}`, title),
    ...layOutBlocks(blocks),
  ]);
}

function layOutChapter({ name, toolName, sections }, index) {
  const number = String(index + 1);
  const contentsEntry = { number, title: `${name} · ${toolName}`, style: 'group' };
  return [
    layOutText('chapter', `${number}\u00a0\u00a0${name}`, { startsPage: true, keepsWithNext: true, contentsEntry }),
    layOutText('note', toolName, { keepsWithNext: true }),
    ...layOutSections(sections, `${number}.`),
  ];
}

function layOutBody(t, chapters) {
  const isCombined = chapters.length > 1;
  const signatureNumber = (isCombined ? chapters.length : chapters[0].sections.length) + 1;
  return [
    ...(isCombined ? chapters.flatMap(layOutChapter) : layOutSections(chapters[0].sections, '')),
    layOutHeading(String(signatureNumber), t('signature.title')),
    ...layOutSignatures(t),
  ];
}

function layOutContents(t, headings, getPageNumber) {
  const rows = headings.map((heading) => {
    const { number, title, style } = heading.contentsEntry;
    return { cells: [number, title, String(getPageNumber(heading))], style };
  });
  const columns = [{ widthFraction: 0.06 }, { widthFraction: 0.84 }, { widthFraction: 0.1, isNumeric: true }];
  return [
    layOutText('heading', t('contents'), { startsPage: true, keepsWithNext: true }),
    ...layOutTable({ columns, rows }),
  ];
}

/** The first pass finds each heading's page. The numbers change no height, so the second pass breaks pages alike. */
function paginateWithContents(t, cover, body) {
  const headings = body.filter((fragment) => fragment.contentsEntry);
  const paginateAll = (getPageNumber) =>
    paginateFragments([...cover, ...layOutContents(t, headings, getPageNumber), ...body], PAGE.bodyHeight);
  const draftPages = paginateAll(() => 0);
  return paginateAll((heading) => draftPages.findIndex((page) => page.includes(heading)) + 1);
}

/**
 * Returns the `html` and `pageCount` of a report on `chapters`, under the name, site and owner of `project`. `t` is
 * bound to the report's language and namespace.
 */
export function renderReport({ t, project, chapters, detail, createdAt, fonts }) {
  const language = t('languageCode');
  const title = chapters.length === 1 && chapters[0].documentTitle ? chapters[0].documentTitle : t('documentTitle');
  const facts = [
    [t('site'), project.site.trim()],
    [t('owner'), project.owner.trim()],
    [t('date'), formatDate(createdAt, language)],
    [t('scope'), `${[...new Set(chapters.map((chapter) => chapter.toolName))].join(', ')} · ${t(`detail.${detail}`)}`],
  ];
  const cover = layOutCover(t, { title, projectName: project.name, facts, chapters });
  const pages = paginateWithContents(t, cover, layOutBody(t, chapters));

  const isFailing = chapters.some((chapter) => chapter.verdict.pass === false);
  const status = isFailing ? `<b>${escapeHtml(t('failingDesign'))}</b>` : escapeHtml(title);
  const header = `<header><span>${escapeHtml(project.name)}</span><span>${status}</span></header>`;
  const sections = pages.map((fragments, index) => {
    const pageLabel = escapeHtml(t('pageLabel', { number: index + 1, total: pages.length }));
    const footer = `<footer><span>${escapeHtml(t('disclaimer'))}</span><span>${pageLabel}</span></footer>`;
    return `<section class="page">${header}<main>${renderFragments(fragments)}</main>${footer}</section>`;
  });
  const head = `<meta charset="utf-8"><meta name="viewport" content="width=${PAGE.width}"><title>${escapeHtml(project.name)}</title><style>${renderStylesheet(fonts)}</style>`;
  return {
    html: `<!DOCTYPE html><html lang="${language}"><head>${head}</head><body>${sections.join('')}</body></html>`,
    pageCount: pages.length,
  };
}
