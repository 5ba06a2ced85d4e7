import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { PermissionBanner } from "@/components/notices/PermissionBanner";
import { Footnote } from "@/components/ui/Footnote";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { PendingState } from "@/components/ui/States";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { listPushPreferences, type PushCategory, setPushPreference } from "@/contract/push";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { patchItem } from "@/services/api/cacheUpdates";

const CATEGORY_TEXTS: Record<PushCategory, { title: string; detail: string }> = {
  chat: { title: "채팅", detail: "새 메시지" },
  comments: { title: "댓글과 답변", detail: "내 글의 댓글, 답글, 답변 채택" },
  meetups: { title: "내 모임", detail: "참석, 변경, 취소, 모임장의 댓글, 시작 전 알림" },
  price_drops: { title: "가격 내림", detail: "저장한 물건의 가격이 내려갔을 때" },
  keywords: { title: "키워드", detail: "내 키워드에 맞는 새 글" },
};

function PushPreferences(): ReactNode {
  const query = useApiQuery(listPushPreferences, {});
  const preferenceMutation = useApiMutation(setPushPreference, {
    optimisticUpdate: ({ params, body }) => patchItem([listPushPreferences], params.id, body),
  });
  if (!query.data) return <PendingState query={query} />;
  return (
    <ScrollBody>
      <PermissionBanner />
      <RowGroup>
        {query.data.items.map(
          ({ id, enabled }) =>
            // A newer server can list more categories.
            id in CATEGORY_TEXTS && (
              <SwitchRow
                key={id}
                {...CATEGORY_TEXTS[id]}
                isOn={enabled}
                onChange={(isOn) =>
                  preferenceMutation.mutate({ params: { id }, body: { enabled: isOn } })
                }
              />
            ),
        )}
      </RowGroup>
      <Footnote>
        푸시를 꺼도 새 소식은 앱에서 볼 수 있어요. 운영진의 조치와 장소 심사 결과는 항상 보내
        드려요.
      </Footnote>
    </ScrollBody>
  );
}

export default function PushPreferencesScreen(): ReactNode {
  return (
    <Screen title="푸시 설정">
      <MembersOnly reason="로그인하면 받을 푸시를 고를 수 있어요">
        <PushPreferences />
      </MembersOnly>
    </Screen>
  );
}
