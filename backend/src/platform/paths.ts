import { fileURLToPath } from "node:url";

// The source (backend/src/platform) and the bundle (backend/dist/server) are equally deep.
const PACKAGE_ROOT = new URL("../../../", import.meta.url);

export const packagePath = (relative: string): string =>
  fileURLToPath(new URL(relative, PACKAGE_ROOT));
