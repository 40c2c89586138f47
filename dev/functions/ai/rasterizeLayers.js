import { parseColor } from '@saoek/engine/house/geometry.js';
import { PNG } from 'pngjs';

// Each pixel row is sampled at this many heights, which smooths the edges.
const SAMPLE_COUNT = 4;

/** Returns, for each sample row that `polygons` cross, the x and the direction of every crossing edge. */
function listCrossings(polygons, rowCount) {
  const crossingsByRow = new Map();
  for (const polygon of polygons) {
    polygon.forEach(([startX, startY], index) => {
      const [endX, endY] = polygon[(index + 1) % polygon.length];
      const firstRow = Math.max(0, Math.ceil(Math.min(startY, endY) * SAMPLE_COUNT));
      const rowLimit = Math.min(rowCount, Math.ceil(Math.max(startY, endY) * SAMPLE_COUNT));
      for (let row = firstRow; row < rowLimit; row += 1) {
        if (!crossingsByRow.has(row)) crossingsByRow.set(row, []);
        const x = startX + ((row / SAMPLE_COUNT - startY) / (endY - startY)) * (endX - startX);
        crossingsByRow.get(row).push({ x, direction: Math.sign(endY - startY) });
      }
    });
  }
  return crossingsByRow;
}

/** Returns, for each pixel row, the fraction of each pixel that `polygons` cover by the nonzero winding rule. */
function calculateCoverage(polygons, { width, height }) {
  const coverageByRow = new Map();
  for (const [row, crossings] of listCrossings(polygons, height * SAMPLE_COUNT)) {
    const y = Math.floor(row / SAMPLE_COUNT);
    if (!coverageByRow.has(y)) coverageByRow.set(y, new Float32Array(width));
    const coverage = coverageByRow.get(y);
    let winding = 0;
    let previousX = 0;
    for (const crossing of crossings.sort((first, second) => first.x - second.x)) {
      const [start, end] = [Math.max(0, previousX), Math.min(width, crossing.x)];
      for (let x = Math.floor(start); winding !== 0 && x < end; x += 1) {
        coverage[x] += ((end < x + 1 ? end : x + 1) - (start > x ? start : x)) / SAMPLE_COUNT;
      }
      winding += crossing.direction;
      previousX = crossing.x;
    }
  }
  return coverageByRow;
}

/** Returns the PNG of `layers`, whose points are in pixels. */
export function rasterizeLayers(layers, size) {
  const image = new PNG(size);
  const pixels = new Uint8ClampedArray(size.width * size.height * 4).fill(255);
  for (const { fill, opacity, polygons } of layers) {
    const channels = parseColor(fill);
    for (const [y, coverage] of calculateCoverage(polygons, size)) {
      for (let x = 0; x < size.width; x += 1) {
        const offset = (y * size.width + x) * 4;
        for (let channel = 0; coverage[x] > 0 && channel < 3; channel += 1) {
          pixels[offset + channel] += (channels[channel] - pixels[offset + channel]) * coverage[x] * opacity;
        }
      }
    }
  }
  image.data.set(pixels);
  return PNG.sync.write(image);
}
