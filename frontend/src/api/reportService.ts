import { reportRoutes } from "@gym/contract/door/reports";
import { defineService } from "./defineService";

const reportService = defineService((endpoint) => ({
  sendReport: endpoint.mutation(reportRoutes.create),
}));

export const { useSendReportMutation } = reportService;
