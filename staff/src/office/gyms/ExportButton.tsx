import { MINUTE } from "@gym/contract/platform/durations";
import { gymFileRoutes } from "@gym/contract/office/gymImport";
import { respondTo } from "../api/client";
import { ActionButton } from "../components/ActionButton";

/** As bytes: reading it as text would drop the byte order mark that spreadsheets look for. */
async function downloadGyms() {
  const file = await (await respondTo(gymFileRoutes.exportGyms)).blob();
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), {
    href,
    download: "gyms.csv",
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

export const ExportButton = () => (
  <ActionButton label="Export" send={downloadGyms} done="Saved as gyms.csv" />
);
