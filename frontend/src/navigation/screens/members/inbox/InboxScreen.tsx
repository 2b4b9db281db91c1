import type { Notice } from "@gym/contract/members/inbox";
import { useEffect } from "react";
import { itemsOf } from "@/api/defineService";
import {
  useMarkNoticesReadMutation,
  useNoticesInfiniteQuery,
} from "@/api/inboxService";
import { PagedListScreen, Pill, RowCard, Text } from "@/components";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useI18n } from "@/i18n";

function NoticeCard({
  notice: { title, body, link, createdAt, read },
}: {
  notice: Notice;
}) {
  const { t, format } = useI18n();
  const openLink = useOpenLink();
  return (
    <RowCard
      overline={format.dateTime(createdAt)}
      title={title}
      trailing={
        read ? undefined : <Pill label={t("inbox.unread")} tone="ink" />
      }
      onPress={link ? () => openLink(link) : undefined}
    >
      <Text color="secondary">{body}</Text>
    </RowCard>
  );
}

export function InboxScreen() {
  const { t } = useI18n();
  const query = useNoticesInfiniteQuery();
  const [markRead] = useMarkNoticesReadMutation();
  const notices = itemsOf(query.data);
  const newestUnread = notices.find((notice) => !notice.read)?.id;

  // The list is not fetched again, so "New" stays in view until the next visit.
  useEffect(() => {
    if (newestUnread !== undefined)
      void markRead({ body: { upTo: newestUnread } });
  }, [markRead, newestUnread]);

  return (
    <PagedListScreen<Notice>
      title={t("inbox.title")}
      query={query}
      renderItem={({ item }) => <NoticeCard notice={item} />}
      emptyMessage={t("inbox.empty")}
    />
  );
}
