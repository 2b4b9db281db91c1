import type { ReactNode } from "react";
import { useIsAdmin } from "../api/queries";

/** Hides what an operator may not use. A page or a table's column says `adminOnly: true` instead. */
export const AdminOnly = ({ children }: { children: ReactNode }) =>
  useIsAdmin() ? children : null;
