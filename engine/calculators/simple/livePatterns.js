import { listSpanPatterns } from '../../loads/spanPatterns.js';
import { getGridLetter } from './geometry.js';

/**
 * Returns `{ id, intervals }` for live load on the whole rafter line and for each of its span patterns. An interval is
 * `[fromX, toX]` on plan, and an overhang counts as a span.
 */
export function listLivePatterns({ nodes, members }) {
  const spans = members.map(({ startNode, endNode }) => [nodes[startNode].x, nodes[endNode].x]);
  const supportNames = nodes.slice(1, -1).map(({ isRidge, xIndex }) => (isRidge ? 'Ridge' : getGridLetter(xIndex)));
  return [
    { id: 'live', intervals: spans },
    ...listSpanPatterns(supportNames).map(({ id, spanIndices }) => ({
      id,
      intervals: spanIndices.map((index) => spans[index]),
    })),
  ];
}
