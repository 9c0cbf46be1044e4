import { readFile, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import type { CompatibilityModel } from './model.js';

const MODEL_DIRECTORY = new URL('../../../assets/models/', import.meta.url);
const METADATA_FILE_NAME = 'compatibility.json';
/** The embeddings, quantized to one signed byte each. */
const EMBEDDINGS_FILE_NAME = 'compatibility.bin';
const INT8_MAX = 127;

const metadataSchema = z.object({
  dimension: z.int().positive(),
  embeddingScale: z.number(),
  features: z.array(z.string()),
  matchWeights: z.array(z.number()),
});

export async function loadCompatibilityModel(
  directory: URL = MODEL_DIRECTORY,
): Promise<CompatibilityModel> {
  const json = await readFile(new URL(METADATA_FILE_NAME, directory), 'utf8');
  const { dimension, embeddingScale, features, matchWeights } = metadataSchema.parse(
    JSON.parse(json),
  );
  const quantized = new Int8Array(await readFile(new URL(EMBEDDINGS_FILE_NAME, directory)));
  if (quantized.length !== features.length * dimension) {
    throw new Error(
      `${EMBEDDINGS_FILE_NAME} has ${quantized.length} values; expected ${features.length} features × ${dimension} dimensions`,
    );
  }
  return {
    dimension,
    featureIndexes: new Map(features.map((feature, index) => [feature, index])),
    embeddings: new Float32Array(quantized).map((value) => value * embeddingScale),
    matchWeights: Float32Array.from(matchWeights),
  };
}

export async function saveCompatibilityModel(
  model: CompatibilityModel,
  directory: URL = MODEL_DIRECTORY,
): Promise<void> {
  const maxMagnitude = model.embeddings.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
  const embeddingScale = maxMagnitude / INT8_MAX;
  const metadata: z.infer<typeof metadataSchema> = {
    dimension: model.dimension,
    embeddingScale,
    features: [...model.featureIndexes.keys()],
    matchWeights: Array.from(model.matchWeights, (weight) => Number(weight.toFixed(1))),
  };
  const quantized = Int8Array.from(model.embeddings, (value) => Math.round(value / embeddingScale));
  await writeFile(new URL(METADATA_FILE_NAME, directory), JSON.stringify(metadata));
  await writeFile(new URL(EMBEDDINGS_FILE_NAME, directory), quantized);
}
