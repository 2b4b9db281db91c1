import { serviceRoutes } from "@gym/contract/platform/service";
import { defineService } from "./defineService";

const configService = defineService((endpoint) => ({
  config: endpoint.query(serviceRoutes.config),
}));

export const { useConfigQuery } = configService;
