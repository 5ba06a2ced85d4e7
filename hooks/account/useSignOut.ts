import { useRef } from "react";

import { useConnection } from "@/providers/ConnectionProvider";
import { useOutboxStore } from "@/stores/chat/outbox";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

const FINAL_SYNC_TIMEOUT_MS = 3000;

const SYNCED_PROMPT = {
  title: "로그아웃할까요?",
  message:
    "일정, 체크, 학습 기록은 다시 로그인하면 불러와요. 쓰던 글과 긴급용 내 주소는 이 휴대폰에만 있어서 지워져요.",
  label: "로그아웃",
};
const UNSYNCED_PROMPT = {
  title: "아직 저장하지 못한 기록이 있어요",
  message:
    "지금 로그아웃하면 계정에 저장하지 못한 일정, 체크, 학습 기록이 사라져요. 인터넷 연결과 내 일정을 먼저 확인해 주세요.",
  label: "지우고 로그아웃",
};
const UNSENT_PROMPT = {
  ...UNSYNCED_PROMPT,
  title: "아직 보내지 못한 채팅이 있어요",
  message: "지금 로그아웃하면 보내지 못한 메시지가 사라져요.",
};
const UNSYNCED_AND_UNSENT_PROMPT = {
  ...UNSYNCED_PROMPT,
  message: `${UNSYNCED_PROMPT.message} 보내지 못한 채팅 메시지도 사라져요.`,
};

function getPrompt(hasUnsyncedChanges: boolean): typeof SYNCED_PROMPT {
  const hasUnsentMessages = useOutboxStore.getState().messages.length > 0;
  if (hasUnsyncedChanges) return hasUnsentMessages ? UNSYNCED_AND_UNSENT_PROMPT : UNSYNCED_PROMPT;
  return hasUnsentMessages ? UNSENT_PROMPT : SYNCED_PROMPT;
}

/** Attempts a final sync, then asks for confirmation, with a warning if data is still unsynced. */
export function useSignOut(): () => Promise<void> {
  const { session, sync } = useConnection();
  const isSyncing = useRef(false);

  return async () => {
    if (isSyncing.current) return showToast("기록을 계정에 저장하고 있어요");
    if (sync.hasUnsyncedChanges()) {
      isSyncing.current = true;
      const timeout = new Promise((resolve) => setTimeout(resolve, FINAL_SYNC_TIMEOUT_MS));
      await Promise.race([sync.syncNow(), timeout]);
      isSyncing.current = false;
    }
    const prompt = getPrompt(sync.hasUnsyncedChanges());
    if (!(await confirm({ ...prompt, destructive: true }))) return;
    await session.signOut().catch(() => showToast("로그아웃하지 못했어요. 다시 시도해 주세요"));
  };
}
