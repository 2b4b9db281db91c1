import { legalRoutes, type LegalKind } from "@gym/contract/members/legal";
import { routeUrl } from "@gym/contract/platform/route";
import { serverUrl } from "@/api/httpClient";
import { openPage } from "@/device/outsideLinks";
import { useI18n } from "@/i18n";

/** Opens one of the server's legal pages, in the app's language. */
export function useLegalPage() {
  const { language } = useI18n();
  return (kind: LegalKind) =>
    openPage(
      serverUrl(`${routeUrl(legalRoutes.page, { kind })}?lang=${language}`),
    );
}
