import { QueryClient } from "@tanstack/react-query";
import { Admin, CustomRoutes, Resource } from "react-admin";
import { Route } from "react-router-dom";
import { authProvider } from "./api/authProvider";
import { dataProvider } from "./api/dataProvider";
import { ChallengeList } from "./habits/ChallengeList";
import { MachineList } from "./habits/MachineList";
import { PrizePage } from "./habits/PrizePage";
import { ProgramList } from "./habits/ProgramList";
import { GymList } from "./gyms/GymList";
import { GymPage } from "./gyms/GymPage";
import { Layout } from "./layout/Layout";
import { SignInPage } from "./layout/SignInPage";
import { MemberList } from "./members/MemberList";
import { MemberPage } from "./members/MemberPage";
import { OverviewPage } from "./overview/OverviewPage";
import { SandboxPage } from "./sandbox/SandboxPage";
import { AuditList } from "./staff/AuditList";
import { StaffList } from "./staff/StaffList";
import { darkTheme, lightTheme } from "./theme";

// A failure is shown at once, with a way to retry, in place of waiting for the network in silence.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: "always" },
    mutations: { networkMode: "always" },
  },
});

export const App = () => (
  <Admin
    disableTelemetry
    requireAuth
    authProvider={authProvider}
    dataProvider={dataProvider}
    queryClient={queryClient}
    theme={lightTheme}
    darkTheme={darkTheme}
    layout={Layout}
    loginPage={SignInPage}
    dashboard={OverviewPage}
  >
    <Resource name="gyms" list={GymList} show={GymPage} />
    <Resource name="members" list={MemberList} show={MemberPage} />
    <Resource name="machines" list={MachineList} />
    <Resource name="programs" list={ProgramList} />
    <Resource name="challenges" list={ChallengeList} />
    <Resource name="prizes" list={PrizePage} />
    <Resource name="accounts" list={StaffList} />
    <Resource name="audit" list={AuditList} />
    <CustomRoutes>
      <Route path="/sandbox" element={<SandboxPage />} />
    </CustomRoutes>
  </Admin>
);
