import { serviceRoutes } from "@gym/contract/core/service";
import { defineService } from "./defineService";

export const configService = defineService((endpoint) => ({
  config: endpoint.query(serviceRoutes.config),
}));

export const { useConfigQuery } = configService;
