import { Box, Button, Typography } from "@mui/material";
import { useEffect, useSyncExternalStore, type ReactNode } from "react";
import { useLogout } from "react-admin";
import { NavLink } from "react-router-dom";
import { useConfig, useIsAdmin, useMe } from "../api/queries";
import { session } from "../api/session";
import { Note } from "../components/Page";
import { Pill } from "../components/Pill";
import { Questions } from "../components/Questions";
import { ChangePasswordButton } from "../staff/ChangePasswordButton";
import { LanguageButton } from "../language/LanguageButton";
import { PAGES } from "../pages";
import { t } from "../language/text";

const MENU_WIDTH = 224;

function Menu() {
  const isAdmin = useIsAdmin();
  const isSandbox = useConfig()?.mode === "sandbox";
  const links = [
    { name: "", label: t("Overview", "概要") },
    ...PAGES.filter(
      ({ adminOnly, sandboxOnly }) =>
        (isAdmin || !adminOnly) && (isSandbox || !sandboxOnly),
    ),
  ];
  return (
    <Box
      component="nav"
      sx={{
        display: "flex",
        flexDirection: { md: "column" },
        flexWrap: { xs: "wrap", md: "nowrap" },
        order: { xs: 1, md: 0 },
        width: 1,
      }}
    >
      {links.map(({ name, label }) => (
        <Button
          key={name}
          component={NavLink}
          to={`/${name}`}
          sx={{
            px: 1.75,
            flexShrink: 0,
            justifyContent: "flex-start",
            fontWeight: 600,
            "&.active": { bgcolor: "app.ink", color: "app.onInk" },
          }}
        >
          {label}
        </Button>
      ))}
    </Box>
  );
}

function Account() {
  const me = useMe();
  const logout = useLogout();
  const isSignedIn = useSyncExternalStore(
    session.subscribe,
    () => session.get() !== null,
  );
  useEffect(() => {
    if (!isSignedIn) void logout();
  }, [isSignedIn, logout]);
  return (
    <Box sx={{ mt: "auto", px: 0.5, "& button": { fontSize: "0.8125rem" } }}>
      <Box sx={{ px: 1.25 }}>
        <Note>{me?.name}</Note>
      </Box>
      <ChangePasswordButton />
      <Button onClick={() => logout()}>{t("Sign out", "ログアウト")}</Button>
      <LanguageButton />
    </Box>
  );
}

export const Layout = ({ children }: { children: ReactNode }) => (
  <Questions>
    <Box sx={{ display: { md: "flex" } }}>
      <Box
        component="header"
        sx={{
          position: { md: "sticky" },
          top: 0,
          flex: "none",
          width: { md: MENU_WIDTH },
          height: { md: "100vh" },
          overflowY: "auto",
          p: 1.5,
          display: "flex",
          flexDirection: { md: "column" },
          flexWrap: { xs: "wrap", md: "nowrap" },
          justifyContent: "space-between",
          gap: 1.5,
          borderRight: { md: 1 },
          borderBottom: { xs: 1, md: 0 },
          borderColor: { xs: "divider", md: "divider" },
        }}
      >
        <Box sx={{ px: 1.75, pt: 2 }}>
          <Typography variant="overline">
            {t("Back office", "管理画面")}
          </Typography>
          <Typography variant="h2" component="p" sx={{ mb: 1 }}>
            {useConfig()?.chainName}
          </Typography>
          {useConfig()?.mode === "sandbox" && (
            <Pill label={t("Sandbox", "サンドボックス")} tone="caution" />
          )}
        </Box>
        <Menu />
        <Account />
      </Box>
      <Box
        component="main"
        sx={{ flex: 1, minWidth: 0, maxWidth: 1400, p: { xs: 2, md: 3.5 } }}
      >
        {children}
      </Box>
    </Box>
  </Questions>
);
