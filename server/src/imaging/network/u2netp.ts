import type { Photo } from '../photo.js';
import type { Plane } from '../planes/plane.js';
import { createU2netpGraph, INPUT_NAME } from './u2netp-graph.js';

const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];

export interface NetworkOptions {
  threadCount: number;
}

/** Runs the network on a photo at its own size. Returns the channels of the output. */
export type RunNetwork = (photo: Photo) => Promise<Plane[]>;

export async function loadU2netp(
  outputName: string,
  { threadCount }: NetworkOptions,
): Promise<RunNetwork> {
  // onnxruntime reads this variable while it loads, so the import has to follow it.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(await createU2netpGraph(outputName), {
    intraOpNumThreads: threadCount,
    // A memory pattern reserves a block per input size, which adds over 200 MB for the views.
    enableMemPattern: false,
    // Idle threads that spin take the CPU from the stages between two runs.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });

  return async (photo) => {
    const input = new Tensor(normalizePixels(photo), [1, 3, photo.height, photo.width]);
    const outputs = await session.run({ [INPUT_NAME]: input });
    const { data, dims } = outputs[outputName];
    if (!(data instanceof Float32Array))
      throw new TypeError(`output ${outputName} must be float32`);
    return splitTensor(data, dims);
  };
}

// The network was trained on photos whose brightest value was scaled to 1.
function normalizePixels({ rgb, width, height }: Photo): Float32Array {
  const pixelCount = width * height;
  let maxValue = 1;
  for (let offset = 0; offset < rgb.length; offset++) maxValue = Math.max(maxValue, rgb[offset]);
  const input = new Float32Array(3 * pixelCount);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < pixelCount; index++) {
      const value = rgb[index * 3 + channel] / maxValue;
      input[channel * pixelCount + index] =
        (value - IMAGENET_MEAN[channel]) / IMAGENET_DEVIATION[channel];
    }
  }
  return input;
}

function splitTensor(data: Float32Array, dimensions: readonly number[]): Plane[] {
  const [, channelCount, height, width] = dimensions;
  return Array.from({ length: channelCount }, (_, channel) => ({
    width,
    height,
    values: data.subarray(channel * width * height, (channel + 1) * width * height),
  }));
}
