import type { Route } from "@gym/contract/platform/route";
import type { ComponentType } from "react";

/** An entry of the menu, declared beside its page and listed in `pages.ts`. */
export interface OfficePage {
  /** The page is at `/<name>`. */
  name: string;
  label: string;
  Main: ComponentType;
  /** One record's page, at `/<name>/:id/show`. */
  Detail?: ComponentType;
  /** The route that feeds a `ListPage`. */
  rows?: Route;
  adminOnly?: true;
  sandboxOnly?: true;
}
