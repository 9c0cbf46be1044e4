import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { addVectors, averageVectors, scaleVector, type Vector } from './vector.js';

const skeletonSchema = z.object({
  bones: z.record(z.string(), z.object({ head: z.string(), parent: z.string().nullable() })),
  joints: z.record(z.string(), z.array(z.int())),
});
const skinWeightsSchema = z.object({
  weights: z.record(z.string(), z.array(z.tuple([z.int(), z.number()]))),
});

export interface BodyMesh {
  vertices: Vector[];
  /** Quads of the skin, as vertex indices. */
  faces: number[][];
  skeleton: z.infer<typeof skeletonSchema>;
  skinWeights: z.infer<typeof skinWeightsSchema>['weights'];
}

/** Weight by morph target name. */
export type MorphWeights = Record<string, number>;

function readFields(filePath: string): string[][] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => line.trim().split(/\s+/));
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function parseVector([x, y, z]: string[]): Vector {
  return [Number(x), Number(y), Number(z)];
}

function readGeometry(filePath: string): Pick<BodyMesh, 'vertices' | 'faces'> {
  const vertices: Vector[] = [];
  const faces: number[][] = [];
  let group = '';
  for (const [keyword, ...values] of readFields(filePath)) {
    if (keyword === 'v') vertices.push(parseVector(values));
    if (keyword === 'g') group = values[0];
    if (keyword === 'f' && group === 'body') faces.push(values.map((value) => parseInt(value) - 1));
  }
  return { vertices, faces };
}

/** Reads MakeHuman's base mesh and rig from `meshDirectory` and applies `morphWeights`. */
export function readBodyMesh(meshDirectory: string, morphWeights: MorphWeights): BodyMesh {
  const { vertices, faces } = readGeometry(path.join(meshDirectory, 'base.obj'));
  for (const [name, weight] of Object.entries(morphWeights)) {
    const offsets = readFields(path.join(meshDirectory, 'targets', `${name}.target`));
    for (const [indexField, ...offset] of offsets) {
      const index = Number(indexField);
      vertices[index] = addVectors(vertices[index], scaleVector(parseVector(offset), weight));
    }
  }
  const skeleton = skeletonSchema.parse(readJson(path.join(meshDirectory, 'default.mhskel')));
  const skin = skinWeightsSchema.parse(readJson(path.join(meshDirectory, 'default_weights.mhw')));
  return { vertices, faces, skeleton, skinWeights: skin.weights };
}

export function getJointPosition(mesh: BodyMesh, boneName: string): Vector {
  const indices = mesh.skeleton.joints[mesh.skeleton.bones[boneName].head];
  return averageVectors(indices.map((index) => mesh.vertices[index]));
}

function isInSubtree(mesh: BodyMesh, boneName: string | null, rootName: string): boolean {
  if (boneName === null) return false;
  return boneName === rootName || isInSubtree(mesh, mesh.skeleton.bones[boneName].parent, rootName);
}

/** Returns each vertex's total skin weight for the bones `rootNames` and their descendants. */
export function sumSkinWeights(mesh: BodyMesh, rootNames: string[]): Float32Array {
  const totals = new Float32Array(mesh.vertices.length);
  for (const [boneName, weights] of Object.entries(mesh.skinWeights)) {
    if (!rootNames.some((rootName) => isInSubtree(mesh, boneName, rootName))) continue;
    for (const [index, weight] of weights) totals[index] += weight;
  }
  return totals;
}
