import { createRange, interpolate } from '../utils/numbers.js';
import { sliceTaperedSection } from './taperedSection.js';

/**
 * Divides member i of `model` into `elementCounts[i]` equal elements. The original nodes keep their indices. Returns
 * the new `model`, and `elementIndices[i]`: the elements of member i in order from its start node.
 */
export function subdivideMembers(model, elementCounts) {
  const nodes = [...model.nodes];
  const members = [];
  const elementIndices = model.members.map((member, memberIndex) => {
    const count = elementCounts[memberIndex];
    const [start, end] = [nodes[member.startNode], nodes[member.endNode]];
    let startNode = member.startNode;
    return createRange(count).map((index) => {
      const isLast = index === count - 1;
      const fraction = (index + 1) / count;
      if (!isLast) nodes.push({ x: interpolate(start.x, end.x, fraction), y: interpolate(start.y, end.y, fraction) });
      const endNode = isLast ? member.endNode : nodes.length - 1;
      members.push({
        ...member,
        startNode,
        endNode,
        startRelease: index === 0 && member.startRelease,
        endRelease: isLast && member.endRelease,
        taperedSection: member.taperedSection && sliceTaperedSection(member.taperedSection, index / count, fraction),
      });
      startNode = endNode;
      return members.length - 1;
    });
  });
  return { model: { ...model, nodes, members }, elementIndices };
}

/** Returns the `element`, among a member's equal elements, that holds `memberFraction`, and the `fraction` of it. */
export function locateFraction(elementIndices, memberFraction) {
  const position = memberFraction * elementIndices.length;
  const index = Math.max(0, Math.min(Math.floor(position), elementIndices.length - 1));
  return { element: elementIndices[index], fraction: position - index };
}

/** Converts a member load to loads on the member's equal elements. */
export function subdivideLoad(load, elementIndices) {
  if (elementIndices.length === 1) return [{ ...load, member: elementIndices[0] }];
  if (load.type === 'point') {
    const { element, fraction } = locateFraction(elementIndices, load.positionFraction);
    return [{ ...load, member: element, positionFraction: fraction }];
  }
  const start = load.startFraction * elementIndices.length;
  const end = load.endFraction * elementIndices.length;
  if (!(start >= 0 && start <= end && end <= elementIndices.length)) {
    throw new RangeError(`Member load fractions ${load.startFraction} to ${load.endFraction} must lie within 0 to 1.`);
  }
  const getIntensity = (position) =>
    interpolate(load.startIntensity, load.endIntensity, (position - start) / (end - start));
  return elementIndices.flatMap((member, index) => {
    const [from, to] = [Math.max(start, index), Math.min(end, index + 1)];
    if (to <= from) return [];
    const intensities = { startIntensity: getIntensity(from), endIntensity: getIntensity(to) };
    return [{ ...load, ...intensities, member, startFraction: from - index, endFraction: to - index }];
  });
}

/** Returns the `element`, in a chain of `elementIndices`, at `chainDistance` from its start, and the `distance` in it. */
export function locateDistance(elements, elementIndices, chainDistance) {
  let distance = Math.max(0, chainDistance);
  let index = 0;
  while (index < elementIndices.length - 1 && distance > elements[elementIndices[index]].length) {
    distance -= elements[elementIndices[index]].length;
    index += 1;
  }
  return { element: elementIndices[index], distance: Math.min(distance, elements[elementIndices[index]].length) };
}
