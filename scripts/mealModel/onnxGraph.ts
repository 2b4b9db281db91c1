import protobuf from "protobufjs";

// The few messages of onnx.proto that we write, with its field numbers.
const Model = protobuf
  .parse(
    `syntax = "proto3";
     message Model { int64 irVersion = 1; Graph graph = 7; repeated Opset opsets = 8; }
     message Opset { int64 version = 2; }
     message Graph { repeated Node nodes = 1; string name = 2; repeated Tensor tensors = 5; repeated Value inputs = 11; repeated Value outputs = 12; }
     message Node { repeated string inputs = 1; repeated string outputs = 2; string op = 4; repeated Attribute attributes = 5; }
     message Attribute { string name = 1; float float = 2; int64 int = 3; repeated int64 ints = 8; int32 type = 20; }
     message Tensor { repeated int64 dims = 1; int32 type = 2; repeated float floats = 4; repeated int64 ints = 7; string name = 8; repeated Entry external = 13; int32 location = 14; }
     message Entry { string key = 1; string value = 2; }
     message Value { string name = 1; Type type = 2; }
     message Type { TensorType tensor = 1; }
     message TensorType { int32 element = 1; }`,
  )
  .root.lookupType("Model");

const ELEMENTS = { float: 1, int32: 6, int64: 7 };
const ATTRIBUTE_TYPES = { float: 1, int: 2, ints: 7 };
const IN_ANOTHER_FILE = 1;

type Attributes = Record<string, number | number[]>;

function attribute([name, value]: [string, number | number[]]) {
  const numberKind = Number.isInteger(value) ? "int" : "float";
  const kind = Array.isArray(value) ? "ints" : numberKind;
  return { name, [kind]: value, type: ATTRIBUTE_TYPES[kind] };
}

const typed = (name: string, element: keyof typeof ELEMENTS) => ({
  name,
  type: { tensor: { element: ELEMENTS[element] } },
});

/** Builds an ONNX graph with one input and one output. Each method returns the name of the value that it adds. */
export class OnnxGraph {
  private readonly nodes: object[] = [];
  private readonly tensors: object[] = [];

  op(op: string, inputs: string[], attributes: Attributes = {}): string {
    const output = `n${this.nodes.length}`;
    this.nodes.push({
      op,
      inputs,
      outputs: [output],
      attributes: Object.entries(attributes).map(attribute),
    });
    return output;
  }

  number = (value: number) =>
    this.tensor({ type: ELEMENTS.float, floats: [value] });

  integers = (ints: number[]) =>
    this.tensor({ type: ELEMENTS.int64, dims: [ints.length], ints });

  /** Floats that stay in `location`, a file beside the graph. */
  stored(location: string, offset: number, dims: number[]): string {
    const length = dims.reduce((product, size) => product * size, 4);
    return this.tensor({
      type: ELEMENTS.float,
      dims,
      location: IN_ANOTHER_FILE,
      external: Object.entries({ location, offset, length }).map(
        ([key, value]) => ({ key, value: String(value) }),
      ),
    });
  }

  /** The graph's ends are named "input" and "output". */
  encode(inputType: keyof typeof ELEMENTS, result: string): Uint8Array {
    const last = { op: "Identity", inputs: [result], outputs: ["output"] };
    return Model.encode({
      irVersion: 8,
      opsets: [{ version: 17 }],
      graph: {
        name: "siglip",
        nodes: [...this.nodes, last],
        tensors: this.tensors,
        inputs: [typed("input", inputType)],
        outputs: [typed("output", "float")],
      },
    }).finish();
  }

  private tensor(fields: object): string {
    const name = `t${this.tensors.length}`;
    this.tensors.push({ name, ...fields });
    return name;
  }
}
