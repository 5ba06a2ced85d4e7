import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useConnection } from "@/providers/ConnectionProvider";
import { useAccountStore } from "@/stores/account/account";
import { confirm } from "@/stores/ui/dialogs";
import { useSignOutStore } from "@/stores/account/session";
import { showToast } from "@/stores/ui/toast";

/** Renders nothing unless the phone holds the data of a member whose session ended with a 401. */
export function ExpiredSessionBanner(): ReactNode {
  const { session } = useConnection();
  const isExpired = useAccountStore(({ account, dataOwnerId }) => !account && dataOwnerId !== null);
  const { isSigningOut } = useSignOutStore();
  if (!isExpired || isSigningOut) return null;

  async function confirmAndErase(): Promise<void> {
    const isConfirmed = await confirm({
      title: "이 휴대폰의 기록을 지울까요?",
      message: "계정에 저장하지 못한 일정, 체크, 학습 기록과 쓰던 글은 되돌릴 수 없어요.",
      label: "지우기",
      destructive: true,
    });
    if (!isConfirmed) return;
    await session.signOut().catch(() => showToast("지우지 못했어요. 다시 시도해 주세요"));
  }

  return (
    <Banner
      tone="warning"
      message="로그인이 풀렸어요. 다른 계정으로 로그인하면 이 휴대폰에 남은 기록이 지워져요."
      action={{ label: "기록 지우기", onPress: confirmAndErase }}
    />
  );
}
