import { useRef } from "react";

import { useConnection } from "@/providers/ConnectionProvider";
import { getSignOutPrompt } from "@/services/account/signOutPrompt";
import { useOutboxStore } from "@/stores/chat/outbox";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

const FINAL_SYNC_TIMEOUT_MS = 3000;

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
    const prompt = getSignOutPrompt({
      hasUnsyncedChanges: sync.hasUnsyncedChanges(),
      hasUnsentMessages: useOutboxStore.getState().messages.length > 0,
    });
    if (!(await confirm({ ...prompt, destructive: true }))) return;
    await session.signOut().catch(() => showToast("로그아웃하지 못했어요. 다시 시도해 주세요"));
  };
}
