// Scores the production compatibility model on a file of questions. The last line is the result.
import { loadCompatibilityModel } from '../src/recommender/compatibility/model-file.js';
import { scoreItems } from '../src/recommender/compatibility/model.js';
import { readQuestions } from './compatibility/dataset.js';
import { evaluateQuestions } from './compatibility/metrics.js';
import { reduceName } from './compatibility/reduce-name.js';

const questionsPath = process.argv.at(2);
if (!questionsPath) {
  console.error('usage: evaluate:compatibility <questions.json>');
  process.exit(2);
}

const questions = await readQuestions(questionsPath);
const model = await loadCompatibilityModel();

const reducedMetrics = evaluateQuestions(questions, (items) =>
  scoreItems(model, items.map(reduceName)),
);
console.log(`Names reduced to color and garment type: ${JSON.stringify(reducedMetrics)}`);
console.log(JSON.stringify(evaluateQuestions(questions, (items) => scoreItems(model, items))));
