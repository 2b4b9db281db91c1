// The pinned release ships no types. It exports those of the package that it is built on.
declare module "onnxruntime-node" {
  export * from "onnxruntime-common";
}
