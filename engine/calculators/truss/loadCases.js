import { createUniformLoad } from '../../analysis/frameModel.js';
import { createWindCases, selectWindCases } from '../../loads/windCases.js';
import { getSection } from '../../sections/library.js';
import { toWeight } from '../../utils/numbers.js';
import { createRoofLoader } from '../purlins/purlinLoads.js';

function createDeadCase(inputs, geometry, loader) {
  const loadCase = loader.createDeadCase(inputs.deadLoad, getSection(inputs.sections.purlins).mass);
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

function createWindCase(windCase, { span, trussSpacing }, geometry, loader, endPosts) {
  const loadCase = loader.createWindCase(windCase, span);
  let { totalForceX } = loadCase;
  for (const { member, isLeft, length } of endPosts) {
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
export function createTrussLoadCases(inputs, geometry, selectedWindCaseIds) {
  const loader = createRoofLoader(geometry, inputs.pitch, inputs.trussSpacing);
  const endPosts = geometry.members.flatMap(({ isEndPost, startNode, length }, member) =>
    isEndPost ? [{ member, length, isLeft: startNode === geometry.supportNodes[0] }] : [],
  );
  const wind = selectWindCases(createWindCases(inputs, geometry.building), selectedWindCaseIds);
  const loadCases = [
    createDeadCase(inputs, geometry, loader),
    createCeilingCase(inputs, geometry),
    ...loader.listLiveCases(inputs.liveLoad, inputs.span),
    ...wind.cases.map((windCase) => createWindCase(windCase, inputs, geometry, loader, endPosts)),
  ];
  return { loadCases, wind };
}
