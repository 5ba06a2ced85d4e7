import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { listPushPreferences, setPushPreference } from "@/contract/push";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";

/** Rendered while the member has the `keywords` push category disabled. */
export function KeywordPushBanner(): ReactNode {
  const preferences = useApiQuery(listPushPreferences, {}).data?.items;
  const { mutate } = useApiMutation(setPushPreference, { refreshes: [listPushPreferences] });
  if (!preferences?.some(({ id, enabled }) => id === "keywords" && !enabled)) return null;
  return (
    <Banner
      tone="warning"
      icon="bellOff"
      message="키워드 푸시를 꺼 둬서 새 글은 알림함에만 모여요"
      action={{
        label: "푸시 켜기",
        onPress: () => mutate({ params: { id: "keywords" }, body: { enabled: true } }),
      }}
    />
  );
}
