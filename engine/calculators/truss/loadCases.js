import { createWindCases, getNetRoofPressure } from '../../loads/windCases.js';
import { getSection } from '../../sections/library.js';
import { sumBy, toRadians, toWeight } from '../../utils/numbers.js';

// A purlin closer than this to a node, in m, loads the node.
const NODE_TOLERANCE = 1e-6;

/** Returns where each purlin sits: `{ node }`, or `{ member, positionFraction }`. Purlin i starts bay i. */
function locatePurlins({ nodes, members, purlinBays }) {
  const positions = [purlinBays[0].startX, ...purlinBays.map((bay) => bay.endX)];
  // The top chord members are first in `members`, in order from the left.
  let member = 0;
  return positions.map((x) => {
    while (nodes[members[member].endNode].x < x - NODE_TOLERANCE) member += 1;
    const { startNode, endNode } = members[member];
    if (x - nodes[startNode].x <= NODE_TOLERANCE) return { node: startNode };
    if (nodes[endNode].x - x <= NODE_TOLERANCE) return { node: endNode };
    return { member, positionFraction: (x - nodes[startNode].x) / (nodes[endNode].x - nodes[startNode].x) };
  });
}

/** Shares each bay's force `{ x, y }` equally between its two purlins. */
function distributeToPurlins(bayForces) {
  const purlinForces = [{ x: 0, y: 0 }];
  for (const { x, y } of bayForces) {
    const previous = purlinForces[purlinForces.length - 1];
    previous.x += x / 2;
    previous.y += y / 2;
    purlinForces.push({ x: x / 2, y: y / 2 });
  }
  return purlinForces;
}

/** Builds a load case from the purlin forces, which all act along `direction` (globalY or localY) between nodes. */
function createPurlinCase(id, { purlins, cosPitch }, purlinForces, direction) {
  const loadCase = { id, nodalLoads: [], memberLoads: [] };
  purlins.forEach(({ node, member, positionFraction }, index) => {
    const { x, y } = purlinForces[index];
    if (node !== undefined) loadCase.nodalLoads.push({ node, forceX: x, forceY: y });
    else if (y !== 0) {
      const force = direction === 'localY' ? y / cosPitch : y;
      loadCase.memberLoads.push({ member, type: 'point', direction, force, positionFraction });
    }
  });
  return loadCase;
}

function createUniformLoad(member, direction, intensity) {
  return {
    member,
    type: 'distributed',
    direction,
    startIntensity: intensity,
    endIntensity: intensity,
    startFraction: 0,
    endFraction: 1,
  };
}

function createDeadCase(inputs, geometry, roof) {
  const bayForces = geometry.purlinBays.map((bay) => ({
    x: 0,
    y: -inputs.deadLoad * bay.length * inputs.trussSpacing,
  }));
  const purlinForces = distributeToPurlins(bayForces);
  const purlinWeight = toWeight(inputs.purlinMass * inputs.trussSpacing);
  purlinForces.forEach((force, index) => {
    // Each slope of a gable has its own ridge purlin.
    const isRidge = geometry.purlinBays[index - 1]?.slopeSign > geometry.purlinBays[index]?.slopeSign;
    force.y -= isRidge ? 2 * purlinWeight : purlinWeight;
  });
  const loadCase = createPurlinCase('dead', roof, purlinForces, 'globalY');
  geometry.members.forEach(({ groupId }, member) => {
    loadCase.memberLoads.push(
      createUniformLoad(member, 'globalY', -toWeight(getSection(inputs.sections[groupId]).mass)),
    );
  });
  return loadCase;
}

function createCeilingCase(inputs, { nodes, members }) {
  const memberLoads = members.flatMap(({ groupId, startNode, endNode, length }, member) => {
    if (groupId !== 'bottomChord') return [];
    const planRatio = (nodes[endNode].x - nodes[startNode].x) / length;
    return [createUniformLoad(member, 'globalY', -inputs.superimposedDeadLoad * inputs.trussSpacing * planRatio)];
  });
  return { id: 'superimposedDead', nodalLoads: [], memberLoads };
}

/** Applies the live load to the plan interval from `fromX` to `toX`. */
function createLiveCase(id, inputs, geometry, roof, fromX, toX) {
  const bayForces = geometry.purlinBays.map(({ startX, endX }) => {
    const loadedWidth = Math.max(0, Math.min(endX, toX) - Math.max(startX, fromX));
    return { x: 0, y: -inputs.liveLoad * loadedWidth * inputs.trussSpacing };
  });
  return createPurlinCase(id, roof, distributeToPurlins(bayForces), 'globalY');
}

function createWindCase(windCase, inputs, geometry, roof) {
  const { span, trussSpacing } = inputs;
  const bayForces = geometry.purlinBays.map(({ startX, endX, length, slopeSign }) => {
    const force = getNetRoofPressure(windCase, span, startX, endX) * length * trussSpacing;
    return { x: force * slopeSign * roof.sinPitch, y: -force * roof.cosPitch };
  });
  const loadCase = createPurlinCase(windCase.id, roof, distributeToPurlins(bayForces), 'localY');
  let totalForceX = sumBy(bayForces, (force) => force.x);

  for (const { member, isLeft, length } of roof.endPosts) {
    const pressureX = isLeft ? windCase.leftWall - windCase.internal : windCase.internal - windCase.rightWall;
    loadCase.memberLoads.push(createUniformLoad(member, 'globalX', pressureX * trussSpacing));
    totalForceX += pressureX * trussSpacing * length;
  }
  // The supports share the horizontal load equally. The model's right support slides, so its share is applied to it.
  loadCase.rightReactionX = -totalForceX / 2;
  loadCase.nodalLoads.push({ node: geometry.supportNodes[1], forceX: loadCase.rightReactionX });
  return loadCase;
}

/** Returns the load cases of one interior truss in kN and m, with the `wind` that its wind cases come from. */
export function createTrussLoadCases(inputs, geometry) {
  const roof = {
    purlins: locatePurlins(geometry),
    cosPitch: Math.cos(toRadians(inputs.pitch)),
    sinPitch: Math.sin(toRadians(inputs.pitch)),
    endPosts: geometry.members.flatMap(({ isEndPost, startNode, length }, member) =>
      isEndPost ? [{ member, length, isLeft: startNode === geometry.supportNodes[0] }] : [],
    ),
  };
  const wind = createWindCases(inputs, geometry.building);
  const loadCases = [
    createDeadCase(inputs, geometry, roof),
    createCeilingCase(inputs, geometry),
    createLiveCase('live', inputs, geometry, roof, -Infinity, Infinity),
    createLiveCase('liveLeft', inputs, geometry, roof, -Infinity, inputs.span / 2),
    createLiveCase('liveRight', inputs, geometry, roof, inputs.span / 2, Infinity),
    ...wind.cases.map((windCase) => createWindCase(windCase, inputs, geometry, roof)),
  ];
  return { loadCases, wind };
}
