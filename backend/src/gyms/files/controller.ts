import { GYM_FILE, gymFileRoutes } from "@gym/contract/office/gymImport";
import type { Gyms } from "../wiring";
import { acceptCsv, uploadOf } from "#platform/files/upload";
import type { Api } from "#platform/http/api";

export function gymFileController(api: Api, { gymFiles }: Gyms): void {
  acceptCsv(api.http);
  api.handle(
    gymFileRoutes.importGyms,
    ({ query, request }) => gymFiles.import(uploadOf(request), query),
    { bodyLimit: GYM_FILE.mostBytes },
  );

  api.handle(gymFileRoutes.exportGyms, async ({ reply }) =>
    reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", 'attachment; filename="gyms.csv"')
      .send(await gymFiles.export()),
  );
}
