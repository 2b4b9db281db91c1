import { useAnnouncementsQuery } from "@/api/announcementService";
import { RowCard, Text } from "@/components";

export function Announcements({ gymId }: { gymId: string }) {
  const { currentData } = useAnnouncementsQuery({ params: { id: gymId } });
  return currentData?.items.map(({ id, title, body }) => (
    <RowCard key={id} icon="megaphone-outline" title={title}>
      <Text color="secondary">{body}</Text>
    </RowCard>
  ));
}
