import type { Classification, Classifier } from '../src/imaging/classifier/classifier.js';

/** Classifies every photo as trousers. */
export class FixedClassifier implements Classifier {
  isCertain = true;

  classify(): Promise<Classification> {
    return Promise.resolve({
      garmentClass: {
        label: 'pants',
        category: 'bottom',
        garmentType: 'trousers',
        noun: 'trousers',
      },
      isCategoryCertain: this.isCertain,
      isClassCertain: this.isCertain,
    });
  }
}
