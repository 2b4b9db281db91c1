import type { ReactNode } from "react";
import { isRetryable, toFailure } from "@/api/failure";
import { useI18n } from "@/i18n";
import { Banner, RetryBanner } from "./Banner";
import { Notice } from "./Notice";
import { SkeletonCards } from "./Skeleton";

export interface QueryLike<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
  loading?: ReactNode;
  /** For a card or section: a failure is a banner, and stale data goes unremarked. */
  compact?: boolean;
}

/** Draws a query's data, cached or fresh, or else its loading, offline or error state. */
export function QueryView<Data>({
  query,
  children,
  loading,
  compact,
}: QueryViewProps<Data>) {
  const { t } = useI18n();
  const { currentData: data, error, isFetching } = query;
  const retry = {
    label: t("common.retry"),
    onPress: () => void query.refetch(),
    busy: isFetching,
  };

  // After a refusal, such as "not found", what was cached is no longer true.
  if (data !== undefined && (!error || isRetryable(error))) {
    return (
      <>
        {Boolean(error) && !compact && (
          <Banner
            icon="cloud-offline-outline"
            message={t("common.failure.stale")}
            action={retry}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (!error || isFetching)
    return loading === undefined ? (
      <SkeletonCards count={compact ? 1 : 3} />
    ) : (
      loading
    );
  if (compact) return <RetryBanner error={error} onRetry={retry.onPress} />;

  const { kind, message } = toFailure(error);
  const offline = kind === "offline";
  return (
    <Notice
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t(
        offline ? "common.failure.offlineTitle" : "common.failure.title",
      )}
      message={message}
      action={
        isRetryable(error) ? { ...retry, variant: "outlined" } : undefined
      }
    />
  );
}
