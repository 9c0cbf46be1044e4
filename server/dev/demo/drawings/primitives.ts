import { createHash } from 'node:crypto';
import { darkenColor, type Fabric } from './fabrics.js';
import { createCrescentPath, parsePoints, repeatMarkup } from './paths.js';

export const BRASS = '#d2a94f';
export const SILVER = '#c9ccd1';

// Soft edges are stacks of translucent layers, which render faster than blur filters.
const SOFT_LAYER_COUNT = 8;

// Ids derive from content, so equal drawings produce equal markup and share a cache entry.
function createElementId(content: string): string {
  return `id${createHash('sha1').update(content).digest('hex').slice(0, 10)}`;
}

function drawPattern(path: string, { tile }: Fabric): string {
  if (!tile) return '';
  const id = createElementId(tile.markup);
  return `<pattern id="${id}" width="${tile.width}" height="${tile.height}"
    patternUnits="userSpaceOnUse">${tile.markup}</pattern><path d="${path}" fill="url(#${id})"/>`;
}

/** One piece of fabric with its cast shadow, edge shading and outline. Details are clipped to it. */
export function drawPanel(path: string, fabric: Fabric, ...details: string[]): string {
  const clipId = createElementId(path);
  return `<g color="${darkenColor(fabric.color, 0.5)}">
    <clipPath id="${clipId}"><path d="${path}"/></clipPath>
    <g transform="translate(1 5)">${drawSoftLine(path, '#140c10', 16, 0.2)}</g>
    <path d="${path}" fill="${fabric.color}"/>${drawPattern(path, fabric)}
    <g clip-path="url(#${clipId})">${details.join('')}
      ${drawSoftLine(path, 'currentColor', 44, 0.2)}
    </g>${drawLine(path, 'currentColor', 2.2, 0.75)}</g>`;
}

export function drawLine(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function drawShape(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawSeams(path: string): string {
  const highlight = `<g transform="translate(2 2)">${drawLine(path, '#fff', 1.8, 0.16)}</g>`;
  return highlight + drawLine(path, 'currentColor', 2.2, 0.65);
}

export function drawStitches(path: string, color = 'currentColor'): string {
  return `<g stroke-dasharray="6 5">${drawLine(path, color, 1.9, 0.75)}</g>`;
}

/** A soft highlight along the path, for sheen and for faded denim. */
export function drawSheen(path: string, width: number, opacity: number): string {
  return drawSoftCrescents(path, '#fff', width * 2, opacity * 0.9);
}

/** Tapered creases. Each is a quadratic curve, `Mx,y Qx,y x,y`. */
export function drawFolds(path: string, width = 16, opacity = 0.34): string {
  const highlight = drawSoftCrescents(path, '#fff', width * 1.6, 0.11);
  return `<g transform="translate(${-width * 0.7} -4)">${highlight}</g>
    ${drawSoftCrescents(path, 'currentColor', width * 1.7, opacity)}`;
}

function drawSoftLine(path: string, color: string, width: number, opacity: number): string {
  return repeatMarkup(SOFT_LAYER_COUNT, (index) =>
    drawLine(
      path,
      color,
      width * ((index + 1) / SOFT_LAYER_COUNT) ** 1.5,
      opacity / SOFT_LAYER_COUNT,
    ),
  );
}

function drawSoftCrescents(path: string, color: string, width: number, opacity: number): string {
  const curves = path.split('M').slice(1).map(parsePoints);
  return repeatMarkup(SOFT_LAYER_COUNT, (index) => {
    const extent = (index + 1) / SOFT_LAYER_COUNT;
    const crescents = curves.map((curve) =>
      createCrescentPath(curve, width * extent ** 1.3, 0.5 + extent * 0.55),
    );
    return drawShape(crescents.join(' '), color, opacity / SOFT_LAYER_COUNT);
  });
}

/** Draws a button at each `x,y` pair of points. */
export function drawButtons(points: string, radius: number, color: string): string {
  const rimColor = darkenColor(color, 0.45);
  const button = `<circle cy="2.5" r="${radius + 0.5}" fill-opacity=".25"/>
    <circle r="${radius}" fill="${color}" stroke="${rimColor}" stroke-width="1.4"/>
    <circle r="${radius * 0.58}" fill="none" stroke="${rimColor}" stroke-opacity=".55"/>
    <circle cx="${-radius * 0.35}" cy="${-radius * 0.4}" r="${radius * 0.25}" fill="#fff" fill-opacity=".5"/>`;
  return parsePoints(points)
    .map(([x, y]) => `<g transform="translate(${x} ${y})">${button}</g>`)
    .join('');
}

/** The pull hangs from the first point of the path. */
export function drawZipper(path: string, color = SILVER): string {
  const [[x, y]] = parsePoints(path);
  return `${drawLine(path, '#141214', 12, 0.7)}
    <g stroke-dasharray="2.6 2.6" stroke-linecap="butt">${drawLine(path, color, 7)}</g>
    <rect x="${x - 5}" y="${y}" width="10" height="30" rx="4" fill="${color}" stroke="#333"/>`;
}

export function drawStrap(path: string, color: string, width: number): string {
  return (
    drawLine(path, darkenColor(color, 0.45), width + 4) +
    drawLine(path, color, width) +
    drawLine(path, '#fff', width / 4, 0.14)
  );
}
