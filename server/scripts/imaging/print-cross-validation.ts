import type { Classification } from '../../src/imaging/classifier/classifier.js';
import { FOLDS, getFold, type Label } from './dataset.js';

export interface Prediction extends Classification {
  label: Label;
}

const isCategoryCorrect = ({ label, garmentClass }: Prediction): boolean =>
  label.category === garmentClass.category;
const isClassCorrect = ({ label, garmentClass }: Prediction): boolean =>
  label.garment_type === garmentClass.label;

export function printCrossValidation(title: string, predictions: readonly Prediction[]): void {
  console.log(`${title}, each by the model that was not trained on its sender's fold`);
  printAccuracy('Category, best guess', predictions, isCategoryCorrect);
  printAccuracy(
    'Category, when certain',
    predictions.filter((entry) => entry.isCategoryCertain),
    isCategoryCorrect,
  );
  printAccuracy('Garment class, best guess', predictions, isClassCorrect);
  printAccuracy(
    'Garment class, when certain',
    predictions.filter((entry) => entry.isClassCertain),
    isClassCorrect,
  );
  for (const fold of FOLDS) {
    const members = predictions.filter(({ label }) => getFold(label) === fold);
    printAccuracy(`Category, best guess in fold ${fold}`, members, isCategoryCorrect);
  }
  for (const category of new Set(predictions.map(({ label }) => label.category))) {
    const members = predictions.filter(({ label }) => label.category === category);
    printAccuracy(`Recall of ${category}`, members, isCategoryCorrect);
  }
}

function printAccuracy(
  name: string,
  predictions: readonly Prediction[],
  isCorrect: (prediction: Prediction) => boolean,
): void {
  const percentage = (100 * predictions.filter(isCorrect).length) / predictions.length;
  console.log(`  ${name}: ${percentage.toFixed(1)}% of ${predictions.length}`);
}
