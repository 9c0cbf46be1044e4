/** Mesh coordinates in decimeters: x to the viewer's right, y up, z towards the viewer. */
export type Vector = readonly [number, number, number];

export const ZERO_VECTOR: Vector = [0, 0, 0];

export function addVectors(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function mixVectors(a: Vector, b: Vector, weight: number): Vector {
  return addVectors(a, scaleVector(subtractVectors(b, a), weight));
}

export function averageVectors(vectors: readonly Vector[]): Vector {
  return scaleVector(vectors.reduce(addVectors, ZERO_VECTOR), 1 / vectors.length);
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (Math.hypot(...vector) || 1));
}

/** Applies to `vector` the shortest rotation that turns direction `from` into direction `to`. */
export function rotateVector(vector: Vector, from: Vector, to: Vector): Vector {
  const [unitFrom, unitTo] = [normalizeVector(from), normalizeVector(to)];
  const axis = computeCrossProduct(unitFrom, unitTo);
  const firstOrder = computeCrossProduct(axis, vector);
  const secondOrder = scaleVector(
    computeCrossProduct(axis, firstOrder),
    1 / (1 + computeDotProduct(unitFrom, unitTo)),
  );
  return addVectors(vector, addVectors(firstOrder, secondOrder));
}
