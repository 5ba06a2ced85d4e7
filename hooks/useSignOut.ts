import { useConnection } from "@/providers/ConnectionProvider";
import { confirm, showToast } from "@/stores/dialogs";

export function useSignOut(): () => Promise<void> {
  const { session } = useConnection();
  return async () => {
    const agreed = await confirm({
      title: "로그아웃할까요?",
      message: "이 휴대폰에서 내 기록이 지워져요. 다시 로그인하면 계정에 저장된 기록을 불러와요.",
      label: "로그아웃",
      destructive: true,
    });
    if (!agreed) return;
    await session.signOut().catch(() => showToast("로그아웃하지 못했어요. 다시 시도해 주세요"));
  };
}
