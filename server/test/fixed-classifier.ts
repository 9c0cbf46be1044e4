import type { Classification, Classifier } from '../src/imaging/classifier/classifier.js';

/** Sees trousers in every photo. */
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
