import { Alert, Box, Button, Skeleton } from "@mui/material";
import type { ReactNode } from "react";

interface Query<Data> {
  data?: Data;
  error?: Error | null;
  refetch(): unknown;
}

/** Loading, failed or loaded. What was loaded earlier stays in view under a failure. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children(data: Data): ReactNode;
}) {
  const { data, error } = query;
  return (
    <>
      {error && (
        <Alert
          severity="error"
          sx={{ m: 2 }}
          action={<Button onClick={() => query.refetch()}>Retry</Button>}
        >
          {error.message}{" "}
          {data !== undefined && "What you see may be out of date."}
        </Alert>
      )}
      {data !== undefined ? children(data) : !error && <Loading />}
    </>
  );
}

export const Loading = () => (
  <Box role="progressbar" aria-label="Loading" sx={{ p: 2.5 }}>
    {["60%", "90%", "75%"].map((width) => (
      <Skeleton key={width} width={width} height={32} />
    ))}
  </Box>
);
