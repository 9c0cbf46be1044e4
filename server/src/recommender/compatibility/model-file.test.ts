import { stat } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/temporary-directory.js';
import { loadCompatibilityModel, saveCompatibilityModel } from './model-file.js';

describe('compatibility model files', () => {
  it('preserves the weights within the quantization error', async () => {
    const directory = await createTemporaryDirectory();
    const directoryUrl = pathToFileURL(`${directory}/`);
    const model = {
      dimension: 2,
      featureIndexes: new Map([['silk', 0]]),
      embeddings: Float32Array.of(-1, 0.3),
      matchWeights: Float32Array.of(2.5),
    };

    await saveCompatibilityModel(model, directoryUrl);
    const loadedModel = await loadCompatibilityModel(directoryUrl);

    expect({ ...loadedModel, embeddings: [...loadedModel.embeddings] }).toEqual({
      ...model,
      embeddings: [expect.closeTo(-1), expect.closeTo(0.3)],
    });
  });

  it('keeps the production weights under 2 MB', async () => {
    const [metadata, embeddings] = await Promise.all(
      ['json', 'bin'].map((extension) =>
        stat(new URL(`../../../assets/models/compatibility.${extension}`, import.meta.url)),
      ),
    );
    expect(metadata.size + embeddings.size).toBeLessThan(2_000_000);
  });
});
