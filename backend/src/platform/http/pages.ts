import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { packagePath } from "../paths";
import type { Settings } from "../config/settings";

const PAGES = {
  "/app": "frontend/dist",
  "/staff": "staff/dist/staff",
  "/gate": "staff/dist/gate",
};
const HASHED_FOLDER = /[\\/](assets|_expo)[\\/]/;

function contentPolicy({ CARD_TOKEN_URL }: Settings) {
  return {
    "script-src": ["'self'", "'wasm-unsafe-eval'"],
    "style-src": ["'self'", "'unsafe-inline'"],
    "font-src": ["'self'", "data:"],
    "img-src": ["'self'", "data:", "blob:"],
    "media-src": ["'self'", "data:", "blob:"],
    "connect-src": [
      "'self'",
      "data:",
      "blob:",
      ...(CARD_TOKEN_URL ? [new URL(CARD_TOKEN_URL).origin] : []),
    ],
    // A phone on the same Wi-Fi reaches the sandbox over plain HTTP.
    "upgrade-insecure-requests": null,
  };
}

/** Serves the built member app, back office and kiosk. */
export async function servePages(
  http: FastifyInstance,
  settings: Settings,
): Promise<void> {
  http.get("/", (_request, reply) => reply.redirect("/app/"));
  for (const [prefix, folder] of Object.entries(PAGES)) {
    await http.register(
      async (pages) => {
        await pages.register(helmet, {
          contentSecurityPolicy: { directives: contentPolicy(settings) },
          // The bank's 3-D Secure window has to be able to answer the app.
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
