import { catalogueRoutes } from "@gym/contract/habits/catalogue";
import { useI18n } from "@/i18n";
import { defineService } from "./defineService";

const { useMachinesQuery, useProgramsQuery } = defineService((endpoint) => ({
  machines: endpoint.query(catalogueRoutes.machines),
  programs: endpoint.query(catalogueRoutes.programs),
}));

export const useMachines = () =>
  useMachinesQuery({ query: { language: useI18n().language } });
export const usePrograms = () =>
  useProgramsQuery({ query: { language: useI18n().language } });
