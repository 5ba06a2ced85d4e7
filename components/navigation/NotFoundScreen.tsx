import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";

/** Rendered for an unknown route, and by a screen whose link parameters are invalid. */
export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen title="마이도">
      <EmptyState
        icon="map"
        title="없는 화면이에요"
        message="주소가 바뀌었거나 잘못된 링크예요"
        action={{ label: "홈으로 가기", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
