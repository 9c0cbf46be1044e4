// Trains the outfit compatibility model and writes it to assets/models.
// With --holdout <outfit_count>, it reports metrics on that many unseen outfits and writes nothing.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { saveCompatibilityModel } from '../src/recommender/compatibility/model-file.js';
import { scoreItems } from '../src/recommender/compatibility/model.js';
import { createQuestions, readOutfits, shuffleValues } from './compatibility/dataset.js';
import { evaluateQuestions } from './compatibility/metrics.js';
import { trainModel } from './compatibility/train-model.js';
import { createSeededRandom } from './seeded-random.js';

const SEED = 1;

const { values, positionals } = parseArgs({
  options: { holdout: { type: 'string', default: '0' } },
  allowPositionals: true,
});
if (positionals.length !== 1) {
  console.error('usage: train:compatibility <train.json> [--holdout <outfit_count>]');
  process.exit(2);
}

const holdoutCount = z.coerce.number().int().nonnegative().parse(values.holdout);
const getRandom = createSeededRandom(SEED);
const outfits = shuffleValues(await readOutfits(positionals[0]), getRandom);
const questions = createQuestions(outfits.slice(0, holdoutCount), getRandom);

const trainedModel = trainModel(outfits.slice(holdoutCount), getRandom, (epoch, model) => {
  const metrics =
    holdoutCount > 0 ? evaluateQuestions(questions, (items) => scoreItems(model, items)) : {};
  console.log(JSON.stringify({ epoch, ...metrics }));
});
if (holdoutCount === 0) await saveCompatibilityModel(trainedModel);
