// Shadows and lighting are translucent outside the garment; the alpha threshold removes them there.
const CUTOUT_FILTER = `<filter id="cutout" x="0" y="0" width="1" height="1">
  <feComponentTransfer><feFuncA type="table" tableValues="0 0 0 0 .6 1"/></feComponentTransfer></filter>`;

const LIGHT_GRADIENT = `<linearGradient id="light" x1=".15" y1=".1" x2=".85" y2=".8">
  <stop stop-color="#fff" stop-opacity=".12"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/>
  <stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".09"/></linearGradient>`;

/** Wraps a drawing in a square SVG document of size × size pixels, lit from the top left. */
export function createSvgDocument(drawing: string, size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-500 0 1000 1000"
    stroke-linejoin="round" stroke-linecap="round" color-interpolation-filters="sRGB">
    <defs>${CUTOUT_FILTER}${LIGHT_GRADIENT}</defs>
    <g filter="url(#cutout)">${drawing}<rect x="-500" width="1000" height="1000" fill="url(#light)"/></g></svg>`;
}
