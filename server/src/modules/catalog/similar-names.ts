import { distance } from 'fastest-levenshtein';
import { normalizeName } from './normalize-name.js';

const MIN_SIMILARITY = 0.65;
const MAX_RESULT_COUNT = 3;

/** Ignores accents, spaces and punctuation, which misspellings usually differ in. */
function extractAlphanumerics(name: string): string {
  return normalizeName(name)
    .normalize('NFD')
    .replace(/[^\p{Letter}\p{Number}]/gu, '');
}

function containsWords(name: string, words: string): boolean {
  return ` ${normalizeName(name)} `.includes(` ${normalizeName(words)} `);
}

/** From 0 to 1. */
function computeSimilarity(firstName: string, secondName: string): number {
  const [first, second] = [extractAlphanumerics(firstName), extractAlphanumerics(secondName)];
  const similarity = 1 - distance(first, second) / Math.max(first.length, second.length, 1);
  // "Nike Sportswear" is many edits from "Nike", and still a likely duplicate.
  const isContained = containsWords(firstName, secondName) || containsWords(secondName, firstName);
  return isContained ? Math.max(similarity, MIN_SIMILARITY) : similarity;
}

/** Returns the candidates that `name` may be another spelling of, the closest first. */
export function findSimilarNames(name: string, candidates: string[]): string[] {
  return candidates
    .map((candidate) => ({ candidate, similarity: computeSimilarity(name, candidate) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ candidate }) => candidate);
}
