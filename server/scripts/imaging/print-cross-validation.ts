import type { Classification } from '../../src/imaging/classifier/classifier.js';
import type { Label } from './dataset.js';

export interface Prediction extends Classification {
  label: Label;
}

const isCategoryRight = ({ label, garmentClass }: Prediction): boolean =>
  label.category === garmentClass.category;
const isClassRight = ({ label, garmentClass }: Prediction): boolean =>
  label.garment_type === garmentClass.label;

export function printCrossValidation(predictions: readonly Prediction[]): void {
  printAccuracy('Category, best guess', predictions, isCategoryRight);
  printAccuracy(
    'Category, when certain',
    predictions.filter((entry) => entry.isCategoryCertain),
    isCategoryRight,
  );
  printAccuracy('Garment class, best guess', predictions, isClassRight);
  printAccuracy(
    'Garment class, when certain',
    predictions.filter((entry) => entry.isClassCertain),
    isClassRight,
  );
  for (const category of new Set(predictions.map(({ label }) => label.category))) {
    const members = predictions.filter(({ label }) => label.category === category);
    printAccuracy(`Recall of ${category}`, members, isCategoryRight);
  }
}

function printAccuracy(
  name: string,
  predictions: readonly Prediction[],
  isRight: (prediction: Prediction) => boolean,
): void {
  const percentage = (100 * predictions.filter(isRight).length) / predictions.length;
  console.log(`${name}: ${percentage.toFixed(1)}% of ${predictions.length}`);
}
