import { BODY_PART } from '../../src/imaging/model-preview/figures.js';
import type { BodyMesh } from './body-mesh.js';
import { computeNormals, labelVertices, type Surface } from './surface.js';
import type { Vector } from './vector.js';

const RING_COUNT = 64;
const SEGMENT_COUNT = 96;
/** Relative to half the head's height. */
const HALF_WIDTH = 0.73;
const HALF_DEPTH = 0.88;
const CHIN_TAPER = 0.13;
const CHIN_PROTRUSION = 0.3;
/** In decimeters: a higher chin shows more of the neck. */
const CHIN_LIFT = 0.14;

function measureHead(mesh: BodyMesh): { center: Vector; radius: number } {
  const parts = labelVertices(mesh);
  const indices = mesh.faces.flat().filter((index) => parts[index] === BODY_PART.head);
  const heights = indices.map((index) => mesh.vertices[index][1]);
  const depths = indices.map((index) => mesh.vertices[index][2]);
  const [top, bottom] = [Math.max(...heights), Math.min(...heights) + CHIN_LIFT];
  return {
    center: [0, (top + bottom) / 2, (Math.max(...depths) + Math.min(...depths)) / 2],
    radius: (top - bottom) / 2,
  };
}

/** Returns a featureless ovoid in the position and size of the mesh's head. */
export function createHeadSurface(mesh: BodyMesh): Surface {
  const { center, radius } = measureHead(mesh);
  const vertices: Vector[] = [];
  const faces: number[][] = [];
  for (let ring = 0; ring <= RING_COUNT; ring++) {
    const height = Math.cos((Math.PI * ring) / RING_COUNT);
    const girth = radius * Math.sqrt(1 - height ** 2) * (1 + CHIN_TAPER * height);
    const protrusion = radius * CHIN_PROTRUSION * Math.min(height, 0) ** 2;
    for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
      const angle = (2 * Math.PI * segment) / SEGMENT_COUNT;
      vertices.push([
        girth * HALF_WIDTH * Math.sin(angle),
        center[1] + radius * height,
        center[2] + girth * HALF_DEPTH * Math.cos(angle) + protrusion,
      ]);
      const index = ring * SEGMENT_COUNT + segment;
      const next = ring * SEGMENT_COUNT + ((segment + 1) % SEGMENT_COUNT);
      if (ring < RING_COUNT) faces.push([index, index + SEGMENT_COUNT, next + SEGMENT_COUNT, next]);
    }
  }
  const parts = vertices.map(() => BODY_PART.head);
  return { vertices, normals: computeNormals(vertices, faces), parts, faces };
}
