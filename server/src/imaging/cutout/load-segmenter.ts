import { fileURLToPath } from 'node:url';
import { resizeMask, resizePhoto, OPAQUE, type Photo } from '../photo.js';
import type { Segmentation, Segmenter } from './segmenter.js';

const MODEL_URL = new URL('../../../assets/models/u2netp.onnx', import.meta.url);
const INPUT_SIZE = { width: 320, height: 320 };
const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];

export async function loadSegmenter({ threadCount }: { threadCount: number }): Promise<Segmenter> {
  // onnxruntime reads this variable while it loads, so the import has to follow it.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(fileURLToPath(MODEL_URL), {
    intraOpNumThreads: threadCount,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });

  async function segment(photo: Photo): Promise<Segmentation> {
    const { rgb, width, height } = await resizePhoto(photo, INPUT_SIZE);
    const pixelCount = width * height;
    const input = Float32Array.from({ length: 3 * pixelCount }, (_, index) => {
      const channel = Math.floor(index / pixelCount);
      const value = rgb[(index % pixelCount) * 3 + channel] / OPAQUE;
      return (value - IMAGENET_MEAN[channel]) / IMAGENET_DEVIATION[channel];
    });
    const feeds = { [session.inputNames[0]]: new Tensor(input, [1, 3, height, width]) };
    const { data } = (await session.run(feeds))[session.outputNames[0]];
    if (!(data instanceof Float32Array)) throw new TypeError('model output must be float32');
    const alpha = Uint8Array.from(data, (probability) => Math.round(probability * OPAQUE));
    const certainCount = data.filter((probability) => probability > 0.9).length;
    const candidateCount = data.filter((probability) => probability > 0.1).length;
    return {
      mask: await resizeMask({ width, height, alpha }, photo),
      confidence: certainCount / Math.max(1, candidateCount),
    };
  }

  return { segment };
}
