import type { Weights } from "../../backend/src/platform/providers/mealModel/download";
import { OnnxGraph } from "./onnxGraph";

/** Where each tensor starts in `model.safetensors`, and its shape. */
export type Layout = Record<string, { start: number; shape: number[] }>;

const WIDTH = 768;
const HEADS = 12;
const LAYERS = 12;
const PATCH = 16;
export const TEXT_LENGTH = 64;

/** One of SigLIP's two transformers, with the tensors named as its publisher names them. Values are [tokens, WIDTH]. */
class Tower extends OnnxGraph {
  constructor(
    private readonly layout: Layout,
    private readonly weights: Weights,
    private readonly prefix: string,
  ) {
    super();
  }

  /** `third` takes one of three tensors that are stored as one. */
  weight(name: string, third?: number): string {
    const { start, shape } = this.layout[`${this.prefix}.${name}`]!;
    const offset = start - this.weights.start;
    if (third === undefined)
      return this.stored(this.weights.file, offset, shape);
    const skipped = third * 4 * WIDTH ** shape.length;
    const dims = shape.map(() => WIDTH);
    return this.stored(this.weights.file, offset + skipped, dims);
  }

  pair = (name: string) => [
    this.weight(`${name}.weight`),
    this.weight(`${name}.bias`),
  ];
  add = (a: string, b: string) => this.op("Add", [a, b]);
  times = (a: string, b: string) => this.op("Mul", [a, b]);
  reshape = (x: string, shape: number[]) =>
    this.op("Reshape", [x, this.integers(shape)]);
  transpose = (x: string, perm: number[]) =>
    this.op("Transpose", [x], { perm });
  project = (x: string, weightAndBias: string[]) =>
    this.op("Gemm", [x, ...weightAndBias], { transB: 1 });
  linear = (x: string, name: string) => this.project(x, this.pair(name));
  normalise = (x: string, name: string) =>
    this.op("LayerNormalization", [x, ...this.pair(name)], { epsilon: 1e-6 });

  /** GELU's tanh form, written as the sigmoid that it equals. */
  gelu(x: string): string {
    const cubic = this.times(this.times(x, x), this.number(0.044715));
    const inner = this.times(x, this.add(cubic, this.number(1)));
    const gate = this.times(inner, this.number(Math.sqrt(8 / Math.PI)));
    return this.times(x, this.op("Sigmoid", [gate]));
  }

  withMlp(x: string, norm: string, name: string): string {
    const wide = this.linear(this.normalise(x, norm), `${name}.fc1`);
    return this.add(x, this.linear(this.gelu(wide), `${name}.fc2`));
  }

  /** `part` gives the queries, keys and values, as 0, 1 and 2. */
  attention(name: string, part: (index: number) => string): string {
    const heads = (index: number, perm: number[]) =>
      this.transpose(
        this.reshape(part(index), [-1, HEADS, WIDTH / HEADS]),
        perm,
      );
    const scores = this.times(
      this.op("MatMul", [heads(0, [1, 0, 2]), heads(1, [1, 2, 0])]),
      this.number(Math.sqrt(HEADS / WIDTH)),
    );
    const mixed = this.op("MatMul", [
      this.op("Softmax", [scores]),
      heads(2, [1, 0, 2]),
    ]);
    const joined = this.reshape(this.transpose(mixed, [1, 0, 2]), [-1, WIDTH]);
    return this.linear(joined, `${name}.out_proj`);
  }

  encoder(tokens: string): string {
    let x = this.add(
      tokens,
      this.weight("embeddings.position_embedding.weight"),
    );
    for (let index = 0; index < LAYERS; index++) {
      const layer = `encoder.layers.${index}`;
      const normal = this.normalise(x, `${layer}.layer_norm1`);
      const attended = this.attention(`${layer}.self_attn`, (part) =>
        this.linear(normal, `${layer}.self_attn.${"qkv"[part]}_proj`),
      );
      x = this.withMlp(
        this.add(x, attended),
        `${layer}.layer_norm2`,
        `${layer}.mlp`,
      );
    }
    return x;
  }

  unit = (x: string) => this.op("LpNormalization", [x]);
}

/** From RGB values of 0 to 255, [1, 224, 224, 3], to a vector of length 1. */
export function pictureGraph(layout: Layout, weights: Weights): Uint8Array {
  const g = new Tower(layout, weights, "vision_model");
  const pixels = g.add(g.times("input", g.number(2 / 255)), g.number(-1));
  const patches = g.op(
    "Conv",
    [
      g.transpose(pixels, [0, 3, 1, 2]),
      ...g.pair("embeddings.patch_embedding"),
    ],
    { strides: [PATCH, PATCH] },
  );
  const tokens = g.transpose(g.reshape(patches, [WIDTH, -1]), [1, 0]);
  const seen = g.normalise(g.encoder(tokens), "post_layernorm");
  const probe = g.reshape(g.weight("head.probe"), [1, WIDTH]);
  const pooled = g.attention("head.attention", (part) =>
    g.project(part === 0 ? probe : seen, [
      g.weight("head.attention.in_proj_weight", part),
      g.weight("head.attention.in_proj_bias", part),
    ]),
  );
  return g.encode(
    "float",
    g.unit(g.withMlp(pooled, "head.layernorm", "head.mlp")),
  );
}

/** From TEXT_LENGTH token ids to a vector of length 1. */
export function textGraph(layout: Layout, weights: Weights): Uint8Array {
  const g = new Tower(layout, weights, "text_model");
  const tokens = g.op("Gather", [
    g.weight("embeddings.token_embedding.weight"),
    "input",
  ]);
  const read = g.normalise(g.encoder(tokens), "final_layer_norm");
  const last = g.op("Gather", [read, g.integers([TEXT_LENGTH - 1])]);
  return g.encode("int32", g.unit(g.linear(last, "head")));
}
