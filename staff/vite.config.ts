import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

/** Two separate pages, so that a door's kiosk never downloads the back office. */
export default defineConfig(({ mode }) => {
  const [source, address] =
    mode === "kiosk" ? ["kiosk", "gate"] : ["office", "staff"];
  return {
    root: `src/${source}`,
    base: `/${address}/`,
    plugins: [react()],
    resolve: { tsconfigPaths: true },
    build: { outDir: `../../dist/${address}`, emptyOutDir: true },
  };
});
