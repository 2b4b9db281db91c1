import { serviceRoutes } from "@gym/contract/core/service";
import { defineService } from "./defineService";

const configService = defineService((endpoint) => ({
  config: endpoint.query(serviceRoutes.config),
}));

export const { useConfigQuery } = configService;
