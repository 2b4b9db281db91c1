import { Box, Card, Stack, Typography, type SxProps } from "@mui/material";
import { useId, type ReactNode } from "react";
import { radius } from "../theme";
import { t } from "../language/text";

export const Row = ({
  children,
  sx,
}: {
  children: ReactNode;
  sx?: SxProps;
}) => (
  <Stack
    direction="row"
    sx={{ alignItems: "center", flexWrap: "wrap", gap: 1, ...sx }}
  >
    {children}
  </Stack>
);

interface Titled {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export const Page = ({
  overline,
  subtitle,
  title,
  actions,
  children,
}: Titled & { overline: string; subtitle?: string }) => (
  <Stack spacing={2} useFlexGap>
    <title>{t(`${title} · Back office`, `${title} · 管理画面`)}</title>
    <Row sx={{ justifyContent: "space-between", mb: 1 }}>
      <div>
        <Typography variant="overline">{overline}</Typography>
        <Typography variant="h1" sx={{ overflowWrap: "anywhere" }}>
          {title}
        </Typography>
        {subtitle && <Note>{subtitle}</Note>}
      </div>
      <Row>{actions}</Row>
    </Row>
    {children}
  </Stack>
);

/** A card with a heading. A table goes straight in; anything else goes in a `Padded`. */
export function Panel({ title, actions, children }: Titled) {
  const id = useId();
  return (
    <Card component="section" aria-labelledby={id} sx={{ minWidth: 0 }}>
      <Row
        sx={{
          justifyContent: "space-between",
          minHeight: 60,
          py: 1,
          pl: 2.5,
          pr: 1.25,
        }}
      >
        <Typography id={id} variant="h2">
          {title}
        </Typography>
        <Row>{actions}</Row>
      </Row>
      {children}
    </Card>
  );
}

export const Padded = ({ children }: { children: ReactNode }) => (
  <Stack spacing={1.5} useFlexGap sx={{ px: 2.5, pb: 2.5 }}>
    {children}
  </Stack>
);

/** Side by side on a wide window, in the given shares. */
export const Columns = ({
  shares,
  children,
}: {
  shares: number[];
  children: ReactNode;
}) => (
  <Box
    sx={{
      display: "grid",
      gap: 2,
      gridTemplateColumns: {
        xs: "minmax(0, 1fr)",
        lg: shares.map((share) => `minmax(0, ${share}fr)`).join(" "),
      },
    }}
  >
    {children}
  </Box>
);

/** Inputs that share a line while there is room. */
export const Fields = ({
  children,
  least = 160,
}: {
  children: ReactNode;
  least?: number;
}) => (
  <Box
    sx={{
      display: "grid",
      width: 1,
      columnGap: 1.5,
      gridTemplateColumns: `repeat(auto-fit, minmax(${least}px, 1fr))`,
    }}
  >
    {children}
  </Box>
);

export const Note = ({ children }: { children: ReactNode }) => (
  <Typography variant="body2" color="textSecondary">
    {children}
  </Typography>
);

export const EmptyBox = ({ children }: { children: ReactNode }) => (
  <Box
    sx={{
      m: 2.5,
      p: 2.5,
      border: "1.5px dashed",
      borderColor: "app.border",
      borderRadius: radius.row,
      textAlign: "center",
      "section &": { mt: 0 },
    }}
  >
    <Note>{children}</Note>
  </Box>
);

/** Labels with their values; one without a value is left out. */
export const Facts = ({ facts }: { facts: Record<string, ReactNode> }) => (
  <Box
    component="dl"
    sx={{
      m: 0,
      display: "grid",
      gridTemplateColumns: "auto minmax(0, 1fr)",
      gap: "10px 16px",
      typography: "body2",
    }}
  >
    {Object.entries(facts)
      .filter(([, value]) => Boolean(value))
      .flatMap(([label, value]) => [
        <Box key={label} component="dt" sx={{ color: "text.secondary" }}>
          {label}
        </Box>,
        <Box
          key={`${label} value`}
          component="dd"
          sx={{
            m: 0,
            textAlign: "right",
            fontWeight: 600,
            overflowWrap: "anywhere",
          }}
        >
          {value}
        </Box>,
      ])}
  </Box>
);
