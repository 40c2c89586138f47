import { LABEL_BASELINE_OFFSET, LABEL_FONT_SIZE } from '@saoek/engine/diagrams/canvas.js';
import { memo } from 'react';
import Svg, { Circle, G, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { diagramPalettes } from '../../constants/diagramPalettes';
import { fontFamilies } from '../../constants/theme';

function Label({ primitive: { x, y, text }, color, haloColor }) {
  const props = {
    x,
    y: y + LABEL_BASELINE_OFFSET,
    textAnchor: 'middle',
    fontSize: LABEL_FONT_SIZE,
    fontFamily: fontFamilies.latin[500],
  };
  return (
    <>
      <SvgText {...props} fill={haloColor} stroke={haloColor} strokeWidth={3}>
        {text}
      </SvgText>
      <SvgText {...props} fill={color}>
        {text}
      </SvgText>
    </>
  );
}

function Primitive({ primitive, palette }) {
  const { color, width, dash, fill = 'none' } = palette[primitive.role];
  const stroke = { stroke: color, strokeWidth: width, strokeDasharray: dash };
  if (primitive.type === 'text')
    return <Label primitive={primitive} color={color} haloColor={palette.background.fill} />;
  if (primitive.type === 'circle')
    return <Circle cx={primitive.x} cy={primitive.y} r={primitive.radius} fill={fill} {...stroke} />;
  const points = primitive.points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  if (primitive.type === 'line') return <Polyline points={points} fill="none" {...stroke} />;
  return <Polygon points={points} fill={fill} {...stroke} />;
}

const Primitives = memo(function Primitives({ primitives, palette }) {
  return primitives.map((primitive, index) => <Primitive key={index} primitive={primitive} palette={palette} />);
});

/** Renders an engine diagram. `size` and `viewBox` show a part of it; by default the whole diagram is shown. */
export function DiagramSvg({ diagram, palette = 'light', size = diagram, viewBox }) {
  return (
    <Svg width={size.width} height={size.height} viewBox={viewBox}>
      <G strokeLinecap="round" strokeLinejoin="round">
        <Primitives primitives={diagram.primitives} palette={diagramPalettes[palette]} />
      </G>
    </Svg>
  );
}
