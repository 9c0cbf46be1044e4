import { readFile } from 'node:fs/promises';
import onnxProto from 'onnx-proto';

const { ModelProto, TensorProto } = onnxProto.onnx;

const MODEL_URL = new URL('../../../assets/models/u2netp.onnx', import.meta.url);

export const INPUT_NAME = 'input.1';

/**
 * Returns the published model with an input of any size and with `outputNames` as its outputs.
 * The weights are unchanged. Nodes after the last output are dropped, so they cost no time.
 */
export async function createU2netpGraph(outputNames: readonly string[]): Promise<Uint8Array> {
  const model = ModelProto.decode(await readFile(MODEL_URL));
  const { graph } = model;
  if (!graph?.node || !graph.initializer) throw new TypeError(`${MODEL_URL.href} has no graph`);

  const lastIndex = graph.node.findLastIndex(({ output }) =>
    output?.some((name) => outputNames.includes(name)),
  );
  graph.node = graph.node.slice(0, lastIndex + 1);
  const usedNames = new Set(graph.node.flatMap(({ input }) => input ?? []));
  graph.initializer = graph.initializer.filter(({ name }) => name && usedNames.has(name));

  const elemType = TensorProto.DataType.FLOAT;
  const dim = [{ dimValue: 1 }, { dimValue: 3 }, { dimParam: 'height' }, { dimParam: 'width' }];
  graph.input = [{ name: INPUT_NAME, type: { tensorType: { elemType, shape: { dim } } } }];
  graph.output = outputNames.map((name) => ({ name, type: { tensorType: { elemType } } }));
  return ModelProto.encode(model).finish();
}
