import { loadBoqChapter } from '../../boq/services/boqChapter';
import { loadCalculatorChapter } from './calculator/calculatorChapter';

function loadFoundationChapter({ project }) {
  const { link } = JSON.parse(project.inputs);
  return { ...loadCalculatorChapter({ project }), sourceProjectIds: link ? [link.projectId] : [] };
}

/**
 * The tools that are not plain calculators, or that take data from other projects. Each function receives
 * `{ database, project }` and returns `{ isStale, sourceProjectIds, createContent }`, as docs/report.md describes.
 */
export const CHAPTER_LOADERS = {
  foundation: loadFoundationChapter,
  boq: loadBoqChapter,
};
