import { useConfigQuery } from "@/api/configService";

/** Empty until the server has first been heard. */
export const useChainName = (): string =>
  useConfigQuery().data?.chainName ?? "";
