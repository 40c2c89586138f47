export const NO_EQUATION = -1;

/** Returns the node indices in breadth-first order from the leftmost node, which keeps the matrix band narrow. */
function orderNodes(nodes, members) {
  const neighbors = nodes.map(() => []);
  for (const { startNode, endNode } of members) {
    neighbors[startNode].push(endNode);
    neighbors[endNode].push(startNode);
  }
  const roots = nodes.map((_, index) => index).sort((first, second) => nodes[first].x - nodes[second].x);
  const order = [];
  const visited = new Set();
  for (const root of roots) {
    if (visited.has(root)) continue;
    visited.add(root);
    for (let cursor = order.push(root) - 1; cursor < order.length; cursor += 1) {
      for (const neighbor of neighbors[order[cursor]]) {
        if (visited.has(neighbor)) continue;
        visited.add(neighbor);
        order.push(neighbor);
      }
    }
  }
  return order;
}

/**
 * Numbers the free degrees of freedom. `equations[3 * node + axis]` is the equation index of the X, Y or rotation
 * axis, or NO_EQUATION where a support fixes it. A node whose member ends are all released has no rotation equation.
 */
export function numberEquations({ nodes, members, supports }) {
  const hasRotation = nodes.map(() => false);
  for (const member of members) {
    if (!member.startRelease) hasRotation[member.startNode] = true;
    if (!member.endRelease) hasRotation[member.endNode] = true;
  }
  const supportsByNode = new Map(supports.map((support) => [support.node, support]));
  const equations = new Array(3 * nodes.length).fill(NO_EQUATION);
  let equationCount = 0;
  for (const node of orderNodes(nodes, members)) {
    const support = supportsByNode.get(node);
    if (!support?.fixedX) equations[3 * node] = equationCount++;
    if (!support?.fixedY) equations[3 * node + 1] = equationCount++;
    if (!support?.fixedRotation && hasRotation[node]) equations[3 * node + 2] = equationCount++;
  }
  return { equations, equationCount, hasRotation };
}
