import { getCalculator } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import { formatMemberName, joinDetails } from '../../../calculation/services/resultText';
import { VIEWPORTS } from '../document/figure';

function createViewFigure(t, { name, unit, caption, draw }, viewport) {
  return {
    title: t(`view.${name}`),
    caption: joinDetails(unit, caption ?? t(`viewCaption.${name}`, { defaultValue: '' })),
    diagram: draw(viewport),
  };
}

/** Plots the envelopes along the governing member of each group. */
function createMemberPlotBlocks({ t, result, explanation }) {
  const memberIds = new Set(explanation.members.map((member) => member.id));
  const memberChecks = result.checks.filter((check) => memberIds.has(check.memberId));
  return [...findGoverningChecks(memberChecks, 'groupId').values()].flatMap(({ groupId, memberId }) => {
    const plots = explanation.getViews({ memberId }).filter((view) => view.series);
    if (plots.length === 0) return [];
    return [
      { type: 'subheading', text: joinDetails(t(`group.${groupId}`), formatMemberName(t, memberId), t('envelope')) },
      { type: 'figures', figures: plots.map((view) => createViewFigure(t, view, VIEWPORTS.halfPlot)) },
    ];
  });
}

export function createDiagramBlocks(context) {
  const { t, tool, result, explanation, isFull } = context;
  const ratioFigure = {
    title: t('utilisation'),
    caption: t('report:ratioLegend'),
    diagram: getCalculator(tool).drawRatios(result, VIEWPORTS.structure),
  };
  const viewFigures = explanation
    .getViews({})
    .map((view) => createViewFigure(t, view, view.series ? VIEWPORTS.plot : VIEWPORTS.structure));
  const hasFramePlots = explanation.combinationIds.length > 0;
  return [
    ...(hasFramePlots ? [{ type: 'note', text: t('report:envelopeNote') }] : []),
    { type: 'figures', figures: [ratioFigure, ...viewFigures] },
    ...(isFull ? createMemberPlotBlocks(context) : []),
  ];
}
