// A camera shows part of a diagram: `zoom` is the magnification, and `x` and `y` are the top left corner of the view
// as fractions of the whole diagram. `size` is the view in pixels.
import { clamp } from '@saoek/engine/utils/numbers.js';

export const INITIAL_CAMERA = { zoom: 1, x: 0, y: 0 };
const MAXIMUM_ZOOM = 16;

function constrainCamera({ zoom, x, y }) {
  return { zoom, x: clamp(x, 0, 1 - 1 / zoom), y: clamp(y, 0, 1 - 1 / zoom) };
}

/** Returns the diagram fractions under the view pixel `point`. */
export function toDiagramFraction({ zoom, x, y }, size, point) {
  return { x: x + point.x / size.width / zoom, y: y + point.y / size.height / zoom };
}

export function panCamera({ zoom, x, y }, size, deltaX, deltaY) {
  return constrainCamera({ zoom, x: x - deltaX / size.width / zoom, y: y - deltaY / size.height / zoom });
}

/** Multiplies the zoom by `factor`, keeping the diagram still under the view pixel `focus`. */
export function zoomCamera(camera, size, factor, focus) {
  const zoom = clamp(camera.zoom * factor, 1, MAXIMUM_ZOOM);
  const anchor = toDiagramFraction(camera, size, focus);
  return constrainCamera({
    zoom,
    x: anchor.x - focus.x / size.width / zoom,
    y: anchor.y - focus.y / size.height / zoom,
  });
}
