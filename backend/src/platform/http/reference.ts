import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

const bearer = (description: string) =>
  ({ type: "http", scheme: "bearer", description }) as const;

/** Serves the API reference. It lists the routes added after this call. */
export async function serveReference(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Convenience Store Gym", version: "1" },
      components: {
        securitySchemes: {
          member: bearer("A member's access token"),
          gate: bearer("A gate's key"),
          staff: bearer("An operator's or an admin's access token"),
          admin: bearer("An admin's access token"),
        },
      },
    },
    transform: jsonSchemaTransform,
    hideUntagged: true,
  });
  await http.register(swaggerUi, { routePrefix: "/docs" });
  http.get("/openapi.json", () => http.swagger());
}
