export function reportError(error: unknown) {
  console.error(error);
}
