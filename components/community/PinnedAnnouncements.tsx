import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import type { PostSummary } from "@/contract/posts";

export function PinnedAnnouncements({
  announcements,
}: {
  announcements: PostSummary[];
}): ReactNode {
  const router = useRouter();
  if (announcements.length === 0) return null;
  return (
    <RowGroup>
      {announcements.map(({ id, title }) => (
        <Row
          key={id}
          title={title}
          leading={<Badge label="공지" />}
          onPress={() => router.navigate(`/post/${id}`)}
        />
      ))}
    </RowGroup>
  );
}
