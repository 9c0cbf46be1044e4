import { BODY_PART, type BodyPart } from '../../src/imaging/model-preview/figures.js';
import { getJointPosition, sumSkinWeights, type BodyMesh } from './body-mesh.js';
import {
  addVectors,
  averageVectors,
  computeCrossProduct,
  mixVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector,
} from './vector.js';

export interface Surface {
  vertices: Vector[];
  normals: Vector[];
  parts: BodyPart[];
  faces: number[][];
}

const SMOOTHING_PASS_COUNT = 12;
const NECK_RADIUS = 0.45;
const NECK_DEPTH = 0.6;
const NECK_LENGTH = 0.9;

/** Thin parts would shrink and flatten under the torso's smoothing. Radii are in decimeters. */
const SMOOTHING: Record<BodyPart, { strength: number; normalRadius: number }> = {
  [BODY_PART.head]: { strength: 0.9, normalRadius: 0.55 },
  [BODY_PART.torso]: { strength: 0.7, normalRadius: 0.55 },
  [BODY_PART.arm]: { strength: 0.15, normalRadius: 0.4 },
  [BODY_PART.leg]: { strength: 0.4, normalRadius: 0.45 },
  [BODY_PART.hand]: { strength: 0.04, normalRadius: 0.12 },
  [BODY_PART.foot]: { strength: 0.04, normalRadius: 0.25 },
};

/** The first entry whose bones dominate a vertex names its part. */
const PART_BONES: [BodyPart, string[]][] = [
  [BODY_PART.head, ['head']],
  [BODY_PART.hand, ['wrist.L', 'wrist.R']],
  [BODY_PART.arm, ['upperarm01.L', 'upperarm01.R']],
  [BODY_PART.foot, ['foot.L', 'foot.R']],
  [BODY_PART.leg, ['upperleg01.L', 'upperleg01.R']],
];

export function labelVertices(mesh: BodyMesh): BodyPart[] {
  const candidates = PART_BONES.map(([part, bones]) => ({
    part,
    weights: sumSkinWeights(mesh, bones),
  }));
  return mesh.vertices.map(
    (_, index) => candidates.find(({ weights }) => weights[index] > 0.5)?.part ?? BODY_PART.torso,
  );
}

function listNeighbors(vertexCount: number, faces: number[][]): number[][] {
  const neighbors = Array.from({ length: vertexCount }, (): number[] => []);
  for (const face of faces) {
    face.forEach((index, corner) => neighbors[index].push(face[(corner + 1) % face.length]));
  }
  return neighbors;
}

/** Laplacian smoothing: each pass moves every vertex towards the mean of its neighbors. */
function smoothVertices(mesh: BodyMesh, parts: BodyPart[]): Vector[] {
  const neighbors = listNeighbors(mesh.vertices.length, mesh.faces);
  let current = mesh.vertices;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    const previous = current;
    current = previous.map((vertex, index) => {
      if (neighbors[index].length === 0) return vertex;
      const mean = averageVectors(neighbors[index].map((neighbor) => previous[neighbor]));
      return mixVectors(vertex, mean, SMOOTHING[parts[index]].strength);
    });
  }
  return current;
}

/** Each normal's length is proportional to the area around its vertex. */
export function computeNormals(vertices: Vector[], faces: number[][]): Vector[] {
  const normals = vertices.map(() => ZERO_VECTOR);
  for (const face of faces) {
    const [a, b, c, d] = face.map((index) => vertices[index]);
    const normal = computeCrossProduct(subtractVectors(c, a), subtractVectors(d, b));
    for (const index of face) normals[index] = addVectors(normals[index], normal);
  }
  return normals;
}

/** Averages normals by distance, which removes detail however dense the mesh is around it. */
function blurNormal(vertices: Vector[], normals: Vector[], center: Vector, radius: number): Vector {
  let sum = ZERO_VECTOR;
  vertices.forEach((vertex, index) => {
    if (Math.abs(vertex[1] - center[1]) > radius) return;
    const weight = 1 - Math.hypot(...subtractVectors(vertex, center)) / radius;
    if (weight > 0) sum = addVectors(sum, scaleVector(normals[index], weight));
  });
  return sum;
}

/** Returns how far `vertex` is into the upper neck, from 0 (below it) to 1. */
function computeNeckWeight(vertex: Vector, neckJoint: Vector): number {
  return Math.min(1, Math.max(0, 1 + (vertex[1] - neckJoint[1]) / NECK_RADIUS));
}

/** Shapes the upper neck as a cylinder, without the jaw, whose open rim ends inside the head. */
function roundNeck(surface: Surface, neckJoint: Vector): Surface {
  const vertices = surface.vertices.map(([x, y, z], index): Vector => {
    const frontDepth = neckJoint[2] + NECK_DEPTH - x ** 2;
    const weight = computeNeckWeight([x, y, z], neckJoint);
    const isOnRim = surface.parts[index] === BODY_PART.head;
    const height = isOnRim ? Math.max(y, neckJoint[1] + NECK_LENGTH) : y;
    return mixVectors([x, y, z], [x, height, Math.min(z, frontDepth)], weight);
  });
  const normals = vertices.map((vertex, index) => {
    const radial = normalizeVector([vertex[0], 0, vertex[2] - neckJoint[2]]);
    const weight = computeNeckWeight(vertex, neckJoint);
    return mixVectors(normalizeVector(surface.normals[index]), radial, weight);
  });
  const parts = surface.parts.map((part) => (part === BODY_PART.head ? BODY_PART.torso : part));
  return { ...surface, vertices, normals, parts };
}

/** Returns the skin without the head and with anatomical detail smoothed away. */
export function createBodySurface(mesh: BodyMesh): Surface {
  const parts = labelVertices(mesh);
  const vertices = smoothVertices(mesh, parts);
  const faces = mesh.faces.filter((face) => face.some((index) => parts[index] !== BODY_PART.head));
  const exactNormals = computeNormals(vertices, faces);
  const normals = vertices.map((vertex, index) =>
    blurNormal(vertices, exactNormals, vertex, SMOOTHING[parts[index]].normalRadius),
  );
  return roundNeck({ vertices, normals, parts, faces }, getJointPosition(mesh, 'neck01'));
}
