/** Integrates 1, x, y, x², y², xy, |x| and |y| over an outline by Green's theorem. */
function integrateOutline(outline) {
  const sums = { area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0, absoluteX: 0, absoluteY: 0, perimeter: 0 };
  const bounds = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const ring of outline) {
    let ringArea = 0;
    let ringLength = 0;
    for (let index = 0; index < ring.length; index += 1) {
      const x1 = ring[index][0];
      const y1 = ring[index][1];
      const x2 = ring[(index + 1) % ring.length][0];
      const y2 = ring[(index + 1) % ring.length][1];
      const cross = x1 * y2 - x2 * y1;
      ringArea += cross / 2;
      ringLength += Math.hypot(x2 - x1, y2 - y1);
      sums.x += ((x1 + x2) * cross) / 6;
      sums.y += ((y1 + y2) * cross) / 6;
      sums.xx += ((x1 * x1 + x1 * x2 + x2 * x2) * cross) / 12;
      sums.yy += ((y1 * y1 + y1 * y2 + y2 * y2) * cross) / 12;
      sums.xy += ((x1 * y2 + 2 * x1 * y1 + 2 * x2 * y2 + x2 * y1) * cross) / 24;
      sums.absoluteX += (averageMagnitude(x1, x2) * cross) / 3;
      sums.absoluteY += (averageMagnitude(y1, y2) * cross) / 3;
      bounds.left = Math.min(bounds.left, x1);
      bounds.right = Math.max(bounds.right, x1);
      bounds.bottom = Math.min(bounds.bottom, y1);
      bounds.top = Math.max(bounds.top, y1);
    }
    sums.area += ringArea;
    if (ringArea > 0) sums.perimeter += ringLength;
  }
  return { sums, bounds };
}

/** Returns the mean of |v| as v varies linearly from `start` to `end`. */
function averageMagnitude(start, end) {
  if (start * end >= 0) return Math.abs(start + end) / 2;
  return (start * start + end * end) / (2 * Math.abs(end - start));
}

/**
 * Returns the centroidal properties of an outline. `Sx` and `Sy` are the least elastic moduli and `perimeter` is the
 * outside perimeter. `Zx` and `Zy` are taken about the coordinate axes, so each is the plastic modulus only when that
 * axis halves the area.
 */
export function computeOutlineProperties(outline) {
  const { sums, bounds } = integrateOutline(outline);
  const A = sums.area;
  const centroidX = sums.x / A;
  const centroidY = sums.y / A;
  const Ix = sums.yy - A * centroidY ** 2;
  const Iy = sums.xx - A * centroidX ** 2;
  return {
    A,
    centroidX,
    centroidY,
    Ix,
    Iy,
    Ixy: sums.xy - A * centroidX * centroidY,
    Sx: Ix / Math.max(bounds.top - centroidY, centroidY - bounds.bottom),
    Sy: Iy / Math.max(bounds.right - centroidX, centroidX - bounds.left),
    Zx: sums.absoluteY,
    Zy: sums.absoluteX,
    rx: Math.sqrt(Ix / A),
    ry: Math.sqrt(Iy / A),
    depth: bounds.top - bounds.bottom,
    width: bounds.right - bounds.left,
    perimeter: sums.perimeter,
  };
}
