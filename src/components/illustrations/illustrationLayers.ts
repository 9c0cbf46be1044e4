export interface IllustrationLayer {
  /** SVG path data in a 200 × 160 view box. */
  path: string;
  /** A layer without a fill is a line. */
  fill?: 'paper' | 'accent' | 'ink';
  isDashed?: boolean;
}

export function createRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `h${innerWidth} ${arc} ${radius} ${radius}`,
    `v${innerHeight} ${arc} ${-radius} ${radius}`,
    `h${-innerWidth} ${arc} ${-radius} ${-radius}`,
    `v${-innerHeight} ${arc} ${radius} ${-radius}Z`,
  ].join(' ');
}

export function createCirclePath(x: number, y: number, radius: number): string {
  return createRectanglePath(x - radius, y - radius, 2 * radius, 2 * radius, radius);
}

export function createSparklePath(x: number, y: number, radius: number): string {
  const center = `Q${x} ${y}`;
  return `M${x} ${y - radius} ${center} ${x + radius} ${y} ${center} ${x} ${y + radius} ${center} ${x - radius} ${y} ${center} ${x} ${y - radius}Z`;
}

/** A T-shirt, 52 units wide and 42 tall at scale 1, whose collar is centered on (x, y). */
export function createShirtPath(x: number, y: number, scale = 1): string {
  const outline = 'q7 8 14 0 l10 3 l9 14 l-8 5 l-4 -5 v25 h-28 v-25 l-4 5 l-8 -5 l9 -14Z';
  const scaledOutline = outline.replace(/\d+/g, (length) => (Number(length) * scale).toFixed(1));
  return `M${x - 7 * scale} ${y} ${scaledOutline}`;
}
