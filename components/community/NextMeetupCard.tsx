import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { useNextMeetup } from "@/hooks/community/useNextMeetup";
import { formatKeyDetail } from "@/services/community/postFormat";
import { joinDetails } from "@/services/ui/format";

export function NextMeetupCard(): ReactNode {
  const router = useRouter();
  const meetup = useNextMeetup();
  if (!meetup) return null;
  return (
    <RowGroup>
      <Row
        title="내 다음 모임"
        detail={joinDetails(formatKeyDetail(meetup), meetup.title)}
        leading={<IconTile icon="people" hue="purple" size={32} />}
        onPress={() => router.navigate(`/post/${meetup.id}`)}
      />
    </RowGroup>
  );
}
