import { readFile } from 'node:fs/promises';
import onnxProto from 'onnx-proto';

const { ModelProto, TensorProto } = onnxProto.onnx;

const MODEL_URL = new URL('../../../assets/models/u2netp.onnx', import.meta.url);

export const INPUT_NAME = 'input.1';

/**
 * Returns the published model with an input of any size and with `outputName` as its output.
 * The weights are unchanged. Nodes that the output does not need are dropped, so they cost no time.
 */
export async function createU2netpGraph(outputName: string): Promise<Uint8Array> {
  const model = ModelProto.decode(await readFile(MODEL_URL));
  const { graph } = model;
  if (!graph?.node || !graph.initializer) throw new TypeError(`${MODEL_URL.href} has no graph`);

  // The nodes are in topological order, so one backward pass finds all that the output needs.
  const neededNames = new Set([outputName]);
  const isNeeded = (name?: string | null): boolean => neededNames.has(name ?? '');
  for (const { input, output } of graph.node.toReversed()) {
    if (output?.some(isNeeded)) input?.forEach((name) => neededNames.add(name));
  }
  graph.node = graph.node.filter(({ output }) => output?.some(isNeeded));
  graph.initializer = graph.initializer.filter(({ name }) => isNeeded(name));

  const elemType = TensorProto.DataType.FLOAT;
  const dim = [{ dimValue: 1 }, { dimValue: 3 }, { dimParam: 'height' }, { dimParam: 'width' }];
  graph.input = [{ name: INPUT_NAME, type: { tensorType: { elemType, shape: { dim } } } }];
  graph.output = [{ name: outputName, type: { tensorType: { elemType } } }];
  return ModelProto.encode(model).finish();
}
