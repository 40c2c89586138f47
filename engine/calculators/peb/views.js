import { createEnvelope, createForceViews, createPlotView, ENVELOPE } from '../../diagrams/forceViews.js';
import { drawOrdinateDiagram } from '../../diagrams/frameDiagrams.js';
import { listStationRatios } from '../../standards/aisc-dg25/stationRatios.js';
import { MM_PER_M } from '../../utils/numbers.js';
import { createDesignMember, listDemands } from './designMembers.js';
import { createPebOutline } from './outline.js';

/** Maps each segment id of one half of the frame to the series of its largest ratio, in the order of the trace. */
function getRatioSeries(members, analysis, combinations, isMirrored) {
  const entries = members.flatMap((member) => {
    const designMember = createDesignMember(member);
    const demands = listDemands(analysis, designMember, combinations, isMirrored && !member.isAtRidge);
    const { stations } = designMember;
    const { upper } = createEnvelope(
      stations,
      demands.map((demand) => listStationRatios(designMember, demand)),
    );
    return designMember.segments.map(({ id, start, end }) => {
      const points = stations.flatMap(({ segment, position }, index) =>
        segment.id === id ? [{ distance: isMirrored ? end - position : position - start, ratio: upper[index] }] : [],
      );
      if (isMirrored) points.reverse();
      const ratios = points.map((point) => point.ratio);
      return [id, { positions: points.map((point) => point.distance / MM_PER_M), upper: ratios, lower: ratios }];
    });
  });
  return new Map(entries);
}

function createRatioView({ outline, geometry, analysis }, combinations, memberId) {
  if (memberId !== null) {
    const members = geometry.members.filter(({ segments }) => segments.some(({ id }) => id === memberId));
    return createPlotView('ratio', '', getRatioSeries(members, analysis, combinations, false).get(memberId));
  }
  const [left, right] = [false, true].map((isMirrored) =>
    getRatioSeries(geometry.members, analysis, combinations, isMirrored),
  );
  const series = outline.members.map(({ id, isMirrored }) => (isMirrored ? right : left).get(id));
  return { name: 'ratio', unit: '', draw: (viewport) => drawOrdinateDiagram(outline, series, 'ratio', viewport) };
}

/** Returns `combinationIds` and `getViews`. A frame that buckles has views of its service combinations only. */
export function createPebViews(inputs, geometry, analysis, { combinations: strengthCombinations = [] }) {
  const outline = createPebOutline(inputs, geometry, analysis.mesh);
  const serviceCombinations = Object.values(analysis.serviceCombinations).flat();
  const isStable = strengthCombinations.length > 0;
  const { combinationIds, getViews } = createForceViews({
    outline,
    frame: analysis.frame,
    strengthCombinations: isStable ? strengthCombinations : serviceCombinations,
    serviceCombinations,
  });
  return {
    combinationIds: [...new Set(combinationIds)],
    getViews({ memberId = null, combinationId = ENVELOPE }) {
      const views = getViews({ memberId, combinationId });
      if (combinationId === ENVELOPE && !isStable) return views.filter((view) => view.name === 'deflection');
      const selected = strengthCombinations.filter(({ id }) => combinationId === ENVELOPE || id === combinationId);
      if (selected.length === 0) return views;
      return [...views, createRatioView({ outline, geometry, analysis }, selected, memberId)];
    },
  };
}
