import type { ModelItem } from '../../src/recommender/compatibility/features.js';
import { computeMean } from '../../src/recommender/math.js';
import type { Questions } from './dataset.js';

export interface Metrics {
  auc: number;
  fillInTheBlankAccuracy: number;
}

/** The probability that a positive outscores a negative. A tie counts as one half. */
export function computeAuc(positiveScores: number[], negativeScores: number[]): number {
  return computeMean(positiveScores, (positive) =>
    computeMean(negativeScores, (negative) => (Math.sign(positive - negative) + 1) / 2),
  );
}

/** Candidates that tie for the highest score share the credit. */
export function computeAnswerCredit(candidateScores: number[], answerIndex: number): number {
  const maxScore = Math.max(...candidateScores);
  if (candidateScores[answerIndex] !== maxScore) return 0;
  return 1 / candidateScores.filter((score) => score === maxScore).length;
}

export function evaluateQuestions(
  questions: Questions,
  getScore: (items: ModelItem[]) => number,
): Metrics {
  const getScores = (isCompatible: boolean): number[] =>
    questions.compatibility
      .filter((question) => question.isCompatible === isCompatible)
      .map(({ items }) => getScore(items));
  return {
    auc: computeAuc(getScores(true), getScores(false)),
    fillInTheBlankAccuracy: computeMean(questions.fillInTheBlank, (question) => {
      const scores = question.candidates.map((candidate) =>
        getScore([...question.items, candidate]),
      );
      return computeAnswerCredit(scores, question.answerIndex);
    }),
  };
}
