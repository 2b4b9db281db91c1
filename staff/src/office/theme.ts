import { palettes, type Palette } from "@gym/contract/platform/palette";
import type { Components, ThemeOptions } from "@mui/material";

declare module "@mui/material/styles" {
  interface Palette {
    app: (typeof palettes)["light"];
  }
  interface PaletteOptions {
    app?: (typeof palettes)["light"];
  }
}

export const radius = {
  row: "12px",
  button: "14px",
  group: "20px",
  dialog: "28px",
  round: "999px",
};
export const TARGET = 44;

const heading = (fontSize: number, letterSpacing: number) => ({
  fontSize: `${fontSize / 16}rem`,
  fontWeight: 700,
  letterSpacing,
  lineHeight: 1.15,
});

const overline = {
  fontSize: "0.75rem",
  fontWeight: 600,
  letterSpacing: 1.2,
  lineHeight: 1.5,
  textTransform: "uppercase",
} as const;

const controls = (colors: Palette): Components => ({
  MuiButtonBase: { defaultProps: { disableRipple: true } },
  MuiButton: {
    defaultProps: { disableElevation: true },
    styleOverrides: {
      root: {
        minHeight: TARGET,
        minWidth: TARGET,
        paddingInline: 18,
        borderRadius: radius.button,
        whiteSpace: "nowrap",
        "&:active": { opacity: 0.75 },
      },
      text: { paddingInline: 10 },
      outlined: { borderWidth: 1.5, borderColor: "currentColor" },
    },
  },
  MuiIconButton: {
    styleOverrides: { root: { width: TARGET, height: TARGET } },
  },
  MuiToggleButton: {
    styleOverrides: {
      root: {
        minHeight: TARGET,
        padding: "0 18px",
        border: `1.5px solid ${colors.border}`,
        borderRadius: radius.round,
        color: colors.ink,
        "&.Mui-selected, &.Mui-selected:hover": {
          background: colors.ink,
          borderColor: colors.ink,
          color: colors.onInk,
        },
      },
    },
  },
  MuiTextField: {
    defaultProps: {
      variant: "filled",
      margin: "dense",
      size: "small",
      fullWidth: true,
    },
  },
  MuiFormControl: {
    defaultProps: {
      variant: "filled",
      margin: "dense",
      size: "small",
      fullWidth: true,
    },
  },
  MuiFormLabel: {
    styleOverrides: { root: { ...overline, fontSize: "0.9375rem" } },
  },
  MuiInputLabel: { defaultProps: { shrink: true } },
  MuiPaginationItem: {
    styleOverrides: {
      root: {
        minWidth: TARGET,
        height: TARGET,
        margin: 0,
        borderRadius: radius.round,
        "&.Mui-selected, &.Mui-selected:hover": {
          background: colors.ink,
          color: colors.onInk,
        },
      },
    },
  },
  RaPaginationActions: { defaultProps: { siblingCount: 0 } },
  MuiFilledInput: {
    defaultProps: { disableUnderline: true },
    styleOverrides: {
      root: {
        minHeight: TARGET,
        borderRadius: radius.row,
        "&, &:hover, &.Mui-focused": { background: colors.inset },
        "&.Mui-focused": { boxShadow: `inset 0 0 0 1.5px ${colors.ink}` },
        "&.Mui-error": {
          background: colors.card,
          boxShadow: `inset 0 0 0 1.5px ${colors.dangerText}`,
        },
      },
    },
  },
});

const surfaces = (colors: Palette): Components => ({
  MuiCssBaseline: {
    styleOverrides: {
      body: { fontVariantNumeric: "tabular-nums" },
      "body a:focus-visible, body .Mui-focusVisible": {
        outline: `2px solid ${colors.ink}`,
        outlineOffset: 2,
      },
      "@media (prefers-reduced-motion: reduce)": {
        "*": { transitionDuration: "0s !important" },
      },
    },
  },
  MuiPaper: { styleOverrides: { root: { backgroundImage: "none" } } },
  MuiCard: {
    defaultProps: { variant: "outlined" },
    styleOverrides: { root: { borderRadius: radius.group } },
  },
  MuiDialog: {
    defaultProps: { fullWidth: true },
    styleOverrides: {
      paper: {
        borderRadius: radius.dialog,
        border: `1px solid ${colors.hairline}`,
      },
    },
  },
  MuiDialogTitle: {
    styleOverrides: {
      root: { ...heading(26, -0.8), padding: "26px 24px 12px" },
    },
  },
  MuiDialogActions: {
    styleOverrides: { root: { padding: "12px 24px 24px", flexWrap: "wrap" } },
  },
  MuiAlert: {
    defaultProps: { variant: "outlined" },
    styleOverrides: {
      root: {
        borderRadius: radius.row,
        alignItems: "center",
        color: colors.ink,
      },
    },
  },
  MuiSnackbarContent: {
    styleOverrides: {
      root: {
        borderRadius: radius.button,
        background: colors.ink,
        color: colors.onInk,
      },
    },
  },
  MuiTableRow: {
    styleOverrides: { root: { "tbody &:last-child td": { border: 0 } } },
  },
  MuiTableCell: {
    styleOverrides: {
      root: {
        height: 52,
        padding: "4px 10px",
        borderColor: colors.hairline,
        "&:first-of-type": { paddingLeft: 20 },
        "&:last-of-type": { paddingRight: 20 },
      },
      head: {
        ...overline,
        height: TARGET,
        color: colors.secondary,
        whiteSpace: "nowrap",
      },
    },
  },
});

function themeOf(mode: "light" | "dark"): ThemeOptions {
  const colors = palettes[mode];
  const tone = (main: string) => ({ main, contrastText: colors.onInk });
  const ink = { ...tone(colors.ink), dark: colors.onPill };
  return {
    palette: {
      mode,
      app: colors,
      primary: ink,
      secondary: ink,
      info: ink,
      success: tone(colors.goodText),
      warning: tone(colors.cautionText),
      error: tone(colors.dangerText),
      text: { primary: colors.ink, secondary: colors.secondary },
      background: { default: colors.page, paper: colors.card },
      divider: colors.hairline,
    },
    typography: {
      fontFamily: "system-ui, sans-serif",
      h1: heading(32, -1),
      h2: heading(18, -0.3),
      h3: heading(22, -0.5),
      body1: { fontSize: "0.9375rem" },
      button: {
        fontSize: "0.9375rem",
        fontWeight: 700,
        letterSpacing: -0.2,
        textTransform: "none",
      },
      overline: { ...overline, display: "block", color: colors.secondary },
    },
    components: { ...controls(colors), ...surfaces(colors) },
  };
}

export const lightTheme = themeOf("light");
export const darkTheme = themeOf("dark");
