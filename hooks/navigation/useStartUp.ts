import { useEffect, useState } from "react";

import { useConnection } from "@/providers/ConnectionProvider";
import { useDevice } from "@/providers/DeviceContext";
import { migrateChecklistSettings } from "@/stores/checklists/settings";
import type { StoreErrorCode } from "@/stores/storage/persisted";
import { loadStores } from "@/stores/registry";
import { showToast } from "@/stores/ui/toast";

const ERROR_MESSAGES: Record<StoreErrorCode, string> = {
  unreadable: "저장된 내용을 읽지 못했어요. 앱을 다시 열어 주세요",
  damaged: "저장된 내용 일부가 손상돼 불러오지 못했어요",
  unwritable: "휴대폰에 저장하지 못했어요. 저장 공간을 확인해 주세요",
};

/** Loads the stores and the session. No screen shows, and so none writes, until this is true. */
export function useStartUp(): boolean {
  const { crashReporter } = useDevice();
  const { session } = useConnection();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    loadStores((storeName, errorCode) => {
      crashReporter.report(new Error(`Store "${storeName}" is ${errorCode}.`));
      showToast(ERROR_MESSAGES[errorCode]);
    })
      .then(migrateChecklistSettings)
      .then(session.restore)
      .catch(crashReporter.report)
      .finally(() => setIsReady(true));
  }, [crashReporter, session]);

  return isReady;
}
