import { staffAccountRoutes } from "@gym/contract/office/accounts";
import { Alert } from "@mui/material";
import type { ReactNode } from "react";
import { useRoute } from "../api/queries";
import { QueryView } from "../components/QueryView";
import { t } from "../language/text";

/** An operator who follows a link to an admin's page is told so, and offered nothing. */
export const AdminPage = ({ children }: { children: ReactNode }) => (
  <QueryView query={useRoute(staffAccountRoutes.me, {})}>
    {({ role }) =>
      role === "admin" ? (
        children
      ) : (
        <Alert severity="info">
          {t(
            "Only an admin can open this page.",
            "このページは管理者のみ利用できます。",
          )}
        </Alert>
      )
    }
  </QueryView>
);
