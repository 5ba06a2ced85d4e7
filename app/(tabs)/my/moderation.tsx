import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { ModerationQueue } from "@/components/moderation/ModerationQueue";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { useIsModerator } from "@/hooks/moderation/useIsModerator";

export default function ModerationScreen(): ReactNode {
  const isModerator = useIsModerator();
  return (
    <Screen title="신고와 장소 검토">
      <MembersOnly reason="운영진 계정으로 로그인해 주세요">
        {isModerator ? (
          <ModerationQueue />
        ) : (
          <EmptyState
            icon="lock"
            title="운영진만 볼 수 있어요"
            message="문제가 있는 글이나 장소는 그 화면에서 신고해 주세요"
          />
        )}
      </MembersOnly>
    </Screen>
  );
}
