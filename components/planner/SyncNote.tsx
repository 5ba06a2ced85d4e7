import type { ReactNode } from "react";

import { Footnote } from "@/components/ui/Footnote";
import { useAccount } from "@/hooks/account/useAccount";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";

interface SyncNoteProps {
  isSynced: boolean;
  /** The server has refused a change, so a connection alone will not sync it. */
  hasRefusal?: boolean;
}

/** Says where the screen's data is stored: on this device only, or in the account too. */
export function SyncNote({ isSynced, hasRefusal }: SyncNoteProps): ReactNode {
  const account = useAccount();
  const isUpdateRequired = useIsUpdateRequired();
  if (!account)
    return <Footnote>이 휴대폰에 저장돼요. 로그인하면 다른 기기에서도 볼 수 있어요.</Footnote>;
  if (isUpdateRequired)
    return <Footnote>이 휴대폰에 저장돼요. 앱을 업데이트하면 계정에도 저장해요.</Footnote>;
  if (hasRefusal) return <Footnote>일부는 계정에 저장하지 못해서 이 휴대폰에만 있어요.</Footnote>;
  if (!isSynced) return <Footnote>이 휴대폰에 저장했어요. 연결되면 계정에도 저장해요.</Footnote>;
  return <Footnote>계정에 저장했어요.</Footnote>;
}
