// Drawings use x in -500..500, so that x = 0 is the center front, and y in 0..1000.

type Point = [x: number, y: number];

/** Closes the right half of an outline (absolute M, L, Q and C commands) with its mirror image. */
export function mirrorPath(halfPath: string): string {
  const segments = [...halfPath.matchAll(/([MLQC])([^MLQC]+)/g)].map(([, command, values]) => ({
    command,
    points: parsePoints(values),
  }));
  const mirroredPoints = segments
    .flatMap(({ points }) => points)
    .map(([x, y]) => `${-x},${y}`)
    .reverse();
  const start = mirroredPoints.shift();
  const mirroredSegments = segments
    .slice(1)
    .reverse()
    .map(({ command, points }) => command + mirroredPoints.splice(0, points.length).join(' '));
  return `${halfPath} L${start} ${mirroredSegments.join(' ')}Z`;
}

export function parsePoints(path: string): Point[] {
  return [...path.matchAll(/(-?[\d.]+),(-?[\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)]);
}

export function createRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 3,
): string {
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius},${radius} 0 0 1`;
  return `M${x + radius},${y} h${innerWidth} ${arc} ${radius},${radius} v${innerHeight}
    ${arc} ${-radius},${radius} h${-innerWidth} ${arc} ${-radius},${-radius} v${-innerHeight}
    ${arc} ${radius},${-radius}Z`;
}

export function createEllipsePath(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX},${radiusY} 0 1 0`;
  return `M${x - radiusX},${y} ${arc} ${2 * radiusX},0 ${arc} ${-2 * radiusX},0Z`;
}

/** A tapered shape around the central lengthFraction of a quadratic curve. */
export function createCrescentPath(
  [start, control, end]: Point[],
  width: number,
  lengthFraction: number,
): string {
  // The blossom of the curve: (t, t) is the point at t, and (s, t) the control point between two.
  const evaluateBlossom = (s: number, t: number): number[] =>
    [0, 1].map(
      (axis) =>
        (1 - s) * (1 - t) * start[axis] + (s + t - 2 * s * t) * control[axis] + s * t * end[axis],
    );
  const formatPoint = (point: number[]): string => point.map((value) => value.toFixed(1)).join(',');
  const startT = (1 - lengthFraction) / 2;
  const endT = 1 - startT;
  const [controlX, controlY] = evaluateBlossom(startT, endT);
  const normalAngle = Math.atan2(start[0] - end[0], end[1] - start[1]);
  const offsetX = width * Math.cos(normalAngle);
  const offsetY = width * Math.sin(normalAngle);
  const startTip = formatPoint(evaluateBlossom(startT, startT));
  const endTip = formatPoint(evaluateBlossom(endT, endT));
  return `M${startTip} Q${formatPoint([controlX + offsetX, controlY + offsetY])} ${endTip}
    Q${formatPoint([controlX - offsetX, controlY - offsetY])} ${startTip}`;
}

export function repeatMarkup(count: number, createMarkup: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createMarkup(index)).join(' ');
}

export function groupLayers(...layers: string[]): string {
  return `<g>${layers.join('')}</g>`;
}

export function transformLayers(transform: string, ...layers: string[]): string {
  return `<g transform="${transform}">${layers.join('')}</g>`;
}

/** Draws the layers and their mirror image. */
export function mirrorLayers(...layers: string[]): string {
  return transformLayers('scale(-1 1)', ...layers) + groupLayers(...layers);
}
