import type { ModelSlot } from '../../src/recommender/compatibility/features.js';
import {
  addScaled,
  findSharedFeatures,
  getRow,
  scoreEncodedPair,
  type CompatibilityModel,
  type EncodedItem,
} from '../../src/recommender/compatibility/model.js';
import { computeSum } from '../../src/recommender/math.js';

export interface BatchItem extends EncodedItem {
  slot: ModelSlot;
  outfitIndex: number;
}

/** Laid out like the model's weights. */
export interface Gradients {
  embeddings: Float32Array;
  matchWeights: Float32Array;
}

type Matrix = Float32Array[];

function createMatrix(rowCount: number, columnCount: number): Matrix {
  return Array.from({ length: rowCount }, () => new Float32Array(columnCount));
}

/** Visits each pair of items in different slots once. An outfit has no other pairs. */
function visitPairs(items: BatchItem[], visit: (row: number, column: number) => void): void {
  for (let row = 0; row < items.length; row += 1) {
    for (let column = 0; column < row; column += 1) {
      if (items[row].slot !== items[column].slot) visit(row, column);
    }
  }
}

function computeSoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const sum = computeSum(exponentials, (value) => value);
  return exponentials.map((value) => value / sum);
}

/**
 * The derivative of the loss with respect to each pair score. The loss is the cross-entropy of
 * choosing each item, given the rest of its outfit, from all items of its slot in the batch.
 */
function computeScoreGradients(items: BatchItem[], scores: Matrix): Matrix {
  const gradients = createMatrix(items.length, items.length);
  const indexes = [...items.keys()];
  for (const [answer, { slot, outfitIndex }] of items.entries()) {
    const candidates = indexes.filter((index) => items[index].slot === slot);
    const context = indexes.filter(
      (index) => items[index].outfitIndex === outfitIndex && index !== answer,
    );
    const scale = 1 / Math.sqrt(Math.max(1, context.length));
    const probabilities = computeSoftmax(
      candidates.map((candidate) => scale * computeSum(context, (row) => scores[row][candidate])),
    );
    for (const [candidateIndex, candidate] of candidates.entries()) {
      const error = probabilities[candidateIndex] - Number(candidate === answer);
      for (const row of context) gradients[row][candidate] += scale * error;
    }
  }
  return gradients;
}

export function computeGradients(model: CompatibilityModel, items: BatchItem[]): Gradients {
  const scores = createMatrix(items.length, items.length);
  visitPairs(items, (row, column) => {
    scores[row][column] = scoreEncodedPair(model, items[row], items[column]);
    scores[column][row] = scores[row][column];
  });
  const scoreGradients = computeScoreGradients(items, scores);

  const itemGradients = createMatrix(items.length, model.dimension);
  const matchWeights = new Float32Array(model.matchWeights.length);
  visitPairs(items, (row, column) => {
    const gradient = scoreGradients[row][column] + scoreGradients[column][row];
    addScaled(itemGradients[row], items[column].embedding, gradient);
    addScaled(itemGradients[column], items[row].embedding, gradient);
    for (const index of findSharedFeatures(items[row], items[column])) {
      matchWeights[index] += gradient * items[row].featureValue * items[column].featureValue;
    }
  });

  const embeddings = new Float32Array(model.embeddings.length);
  for (const [row, { featureIndexes, featureValue }] of items.entries()) {
    for (const index of featureIndexes) {
      addScaled(getRow(embeddings, index, model.dimension), itemGradients[row], featureValue);
    }
  }
  return { embeddings, matchWeights };
}
