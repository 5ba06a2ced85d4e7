import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { LoadingState, UpdateRequiredBanner } from "@/components/ui/States";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";
import type { RemoteResults } from "@/hooks/search/useRemoteResults";

/** Says why places and posts are missing. Renders nothing once they have loaded. */
export function RemoteStatus({ remote }: { remote: RemoteResults }): ReactNode {
  const isUpdateRequired = useIsUpdateRequired();
  if (isUpdateRequired)
    return <UpdateRequiredBanner message="앱을 업데이트하면 장소와 글도 찾을 수 있어요" />;
  if (remote.isLoading) return <LoadingState />;
  if (!remote.hasError) return null;
  return (
    <Banner
      tone="warning"
      icon="offline"
      message="장소와 글은 불러오지 못했어요"
      action={{ label: "다시 시도", onPress: remote.refetch }}
    />
  );
}
