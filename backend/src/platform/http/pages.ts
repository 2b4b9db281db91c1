import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { packagePath } from "../paths";

const PAGES = {
  "/app": "frontend/dist",
  "/staff": "staff/dist/staff",
  "/gate": "staff/dist/gate",
};
const HASHED_FOLDER = /[\\/](assets|_expo)[\\/]/;

const CONTENT_POLICY = {
  "script-src": ["'self'", "'wasm-unsafe-eval'"],
  "style-src": ["'self'", "'unsafe-inline'"],
  "font-src": ["'self'", "data:"],
  "img-src": ["'self'", "data:", "blob:"],
  "media-src": ["'self'", "data:", "blob:"],
  "connect-src": ["'self'", "data:", "blob:"],
  // A phone on the same Wi-Fi reaches the sandbox over plain HTTP.
  "upgrade-insecure-requests": null,
};

/** Serves the built member app, back office and kiosk. */
export async function servePages(http: FastifyInstance): Promise<void> {
  http.get("/", (_request, reply) => reply.redirect("/app/"));
  for (const [prefix, folder] of Object.entries(PAGES)) {
    await http.register(
      async (pages) => {
        await pages.register(helmet, {
          contentSecurityPolicy: { directives: CONTENT_POLICY },
          // The app has to be able to watch and close the card's and the bank's windows.
          crossOriginOpenerPolicy: false,
          originAgentCluster: false,
        });
        await pages.register(fastifyStatic, {
          root: packagePath(folder),
          preCompressed: true,
          cacheControl: false,
          setHeaders: (response, file) => {
            response.setHeader(
              "cache-control",
              HASHED_FOLDER.test(file.slice(packagePath(folder).length))
                ? "public, max-age=31536000, immutable"
                : "no-cache",
            );
          },
        });
        pages.get("/", { prefixTrailingSlash: "no-slash" }, (_request, reply) =>
          reply.redirect(`${prefix}/`),
        );
        // A screen's own address loads the page, which then opens that screen.
        pages.setNotFoundHandler((request, reply) =>
          request.method === "GET" && !HASHED_FOLDER.test(request.url)
            ? reply.code(200).sendFile("index.html")
            : reply.code(404).send(),
        );
      },
      { prefix },
    );
  }
}
