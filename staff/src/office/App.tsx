import { QueryClient } from "@tanstack/react-query";
import { Admin, Resource } from "react-admin";
import { Fragment } from "react";
import { authProvider } from "./api/authProvider";
import { dataProviderOf } from "./api/dataProvider";
import { i18nProvider } from "./language/i18nProvider";
import { AdminPage } from "./layout/AdminPage";
import { Layout } from "./layout/Layout";
import { SignInPage } from "./layout/SignInPage";
import { OverviewPage } from "./overview/OverviewPage";
import { PAGES } from "./pages";
import { darkTheme, lightTheme } from "./theme";

// A failure is shown at once, with a way to retry, in place of waiting for the network in silence.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: "always" },
    mutations: { networkMode: "always" },
  },
});

const dataProvider = dataProviderOf(PAGES);

export const App = () => (
  <Admin
    disableTelemetry
    requireAuth
    authProvider={authProvider}
    dataProvider={dataProvider}
    i18nProvider={i18nProvider}
    queryClient={queryClient}
    theme={lightTheme}
    darkTheme={darkTheme}
    layout={Layout}
    loginPage={SignInPage}
    dashboard={OverviewPage}
  >
    {PAGES.map(({ name, Main, Detail, adminOnly }) => {
      const Guard = adminOnly ? AdminPage : Fragment;
      return (
        <Resource
          key={name}
          name={name}
          list={
            <Guard>
              <Main />
            </Guard>
          }
          show={
            Detail && (
              <Guard>
                <Detail />
              </Guard>
            )
          }
        />
      );
    })}
  </Admin>
);
