import { Alert, Box, Button, Skeleton } from "@mui/material";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, type ReactNode } from "react";
import { t } from "../language/text";

interface Query<Data> {
  data?: Data;
  error?: Error | null;
}

const ShownAbove = createContext<string | undefined>(undefined);

/** Loading, failed or loaded. What was loaded earlier stays in view under a failure. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children(data: Data): ReactNode;
}) {
  const { data, error } = query;
  const queries = useQueryClient();
  // A page and its panels fail together when the server is away: say so once.
  const shownAbove = useContext(ShownAbove);
  return (
    <ShownAbove value={error?.message ?? shownAbove}>
      {error && error.message !== shownAbove && (
        <Alert
          severity="error"
          sx={{ m: 2 }}
          action={
            <Button onClick={() => queries.invalidateQueries()}>
              {t("Retry", "再試行")}
            </Button>
          }
        >
          {error.message}{" "}
          {data !== undefined &&
            t(
              "What you see may be out of date.",
              "表示中の内容は最新でない可能性があります。",
            )}
        </Alert>
      )}
      {data !== undefined ? children(data) : !error && <Loading />}
    </ShownAbove>
  );
}

export const Loading = () => (
  <Box
    role="progressbar"
    aria-label={t("Loading", "読み込み中")}
    sx={{ p: 2.5 }}
  >
    {["60%", "90%", "75%"].map((width) => (
      <Skeleton key={width} width={width} height={32} />
    ))}
  </Box>
);
