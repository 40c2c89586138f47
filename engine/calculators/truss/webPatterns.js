// Web layouts. Each pattern receives the top chord nodes and returns the interior bottom chord nodes and the web
// `lines`. A line is a straight run of two or more nodes. A node is `{ x, y }`, shared by identity.
import { createRange, interpolate } from '../../utils/numbers.js';

function createPanelPattern(diagonalsRiseInwards) {
  return function layOutPanels({ topNodes, leftSupport, rightSupport, createBottomNode, roofShape }) {
    const panelCount = topNodes.length - 1;
    const bottomNodes = topNodes.slice(1, -1).map((node) => createBottomNode(node.x));
    const bottomChord = [leftSupport, ...bottomNodes, rightSupport];
    // Pratt diagonals carry tension under gravity: they rise inwards under a slope, and fall between parallel chords.
    const risesInwards = diagonalsRiseInwards !== (roofShape === 'parallelChord');
    const diagonals = createRange(panelCount)
      .filter((panel) => topNodes[panel] !== bottomChord[panel] && topNodes[panel + 1] !== bottomChord[panel + 1])
      .map((panel) => {
        const inwardsIsRight = roofShape === 'monoPitch' || panel < panelCount / 2;
        return risesInwards === inwardsIsRight
          ? [bottomChord[panel], topNodes[panel + 1]]
          : [topNodes[panel], bottomChord[panel + 1]];
      });
    return { bottomNodes, diagonals, verticals: bottomNodes.map((node, index) => [node, topNodes[index + 1]]) };
  };
}

function layOutWarren({ topNodes, leftSupport, rightSupport, createBottomNode }) {
  const panels = createRange(topNodes.length - 1)
    .map((panel) => ({ left: topNodes[panel], right: topNodes[panel + 1] }))
    .filter(({ left, right }) => left !== leftSupport && right !== rightSupport);
  const bottomNodes = panels.map(({ left, right }) => createBottomNode((left.x + right.x) / 2));
  const diagonals = panels.flatMap(({ left, right }, index) => [
    [left, bottomNodes[index]],
    [bottomNodes[index], right],
  ]);
  return { bottomNodes, diagonals, verticals: [] };
}

/**
 * Subdivides the triangle between the ends of `chord` and `apex`, so that every chord node rests on a strut. Adds the
 * interior members to `lines`, and returns the new nodes on the triangle's sides, ordered from `chord[0]` to its end.
 */
function subdivideFink(chord, apex, lines) {
  const middleIndex = Math.floor((chord.length - 1) / 2);
  lines.push([chord[middleIndex], apex]);

  // `half` runs from an end of the chord to its middle node. Returns the nodes between that end and the apex.
  function subdivideHalf(half) {
    if (half.length < 3) return [];
    const fraction = Math.floor((half.length - 1) / 2) / (half.length - 1);
    const node = { x: interpolate(half[0].x, apex.x, fraction), y: interpolate(half[0].y, apex.y, fraction) };
    const { firstSide, secondSide } = subdivideFink(half, node, lines);
    lines.push([node, ...secondSide, half.at(-1)]);
    return [...firstSide, node];
  }
  return {
    firstSide: subdivideHalf(chord.slice(0, middleIndex + 1)),
    secondSide: subdivideHalf(chord.slice(middleIndex).reverse()).reverse(),
  };
}

/** Lays out one Fink unit under `chord`, which starts at the top of `support`. */
function layOutFinkUnit(chord, support, apex) {
  const diagonals = [];
  const { firstSide, secondSide } = subdivideFink(chord, apex, diagonals);
  diagonals.push([apex, ...secondSide, chord.at(-1)]);
  if (chord[0] === support) return { bottomNodes: [...firstSide, apex], diagonals };
  diagonals.push([chord[0], ...firstSide, apex]);
  return { bottomNodes: [apex], diagonals };
}

function layOutFink({ topNodes, leftSupport, rightSupport, createBottomNode, roofShape }) {
  const span = rightSupport.x;
  const leftChord = roofShape === 'gable' ? topNodes.slice(0, (topNodes.length + 1) / 2) : topNodes;
  const strutTop = leftChord[Math.floor((leftChord.length - 1) / 2)];
  const slope = roofShape === 'parallelChord' ? 0 : (topNodes[1].y - topNodes[0].y) / topNodes[1].x;
  // The main strut is normal to the top chord, unless that would pass two thirds of the unit's width.
  const apexX = Math.min(strutTop.x + strutTop.y * slope, (2 / 3) * leftChord.at(-1).x);
  const left = layOutFinkUnit(leftChord, leftSupport, createBottomNode(apexX));
  if (roofShape !== 'gable') return { ...left, verticals: [] };

  const rightChord = topNodes.slice(leftChord.length - 1).reverse();
  const right = layOutFinkUnit(rightChord, rightSupport, createBottomNode(span - apexX));
  const hangerNode = createBottomNode(span / 2);
  return {
    bottomNodes: [...left.bottomNodes, hangerNode, ...right.bottomNodes.reverse()],
    diagonals: [...left.diagonals, ...right.diagonals],
    verticals: [[hangerNode, leftChord.at(-1)]],
  };
}

export const WEB_PATTERNS = {
  pratt: createPanelPattern(true),
  howe: createPanelPattern(false),
  warren: layOutWarren,
  fink: layOutFink,
};
