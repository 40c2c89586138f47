import { drawHouseSketch } from '@saoek/engine/house/sketch.js';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

// SVG renderers lose precision on coordinates of a few units, so metres are drawn as centimetres.
const toCentimetres = (metres) => Math.round(metres * 100);

function formatPath(polygons) {
  return polygons.map((polygon) => `M${polygon.map((point) => point.map(toCentimetres)).join(' ')}Z`).join('');
}

/** Covers its parent with the sketch of the house whose parameters are its props. The note is not drawn. */
export const HouseSketch = memo(function HouseSketch({ isCloseUp, aspectRatio, ...house }) {
  const { frame, layers } = drawHouseSketch(house, { isCloseUp, aspectRatio });
  const viewBox = [frame.left, frame.top, frame.width, frame.height].map(toCentimetres).join(' ');
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice" aria-hidden>
      {layers.map(({ fill, opacity, polygons }, index) => (
        <Path key={index} d={formatPath(polygons)} fill={fill} fillOpacity={opacity} />
      ))}
    </Svg>
  );
});
