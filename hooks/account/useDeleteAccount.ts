import { useRouter } from "expo-router";

import { deleteAccount, getAccount } from "@/contract/account";
import { useConnection } from "@/providers/ConnectionProvider";
import { useDevice } from "@/providers/DeviceContext";
import { getFailureMessage } from "@/services/api/failure";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { useApiMutation } from "@/hooks/api/useApiMutation";

interface AccountDeletion {
  /** Asks for confirmation, deletes the account, then erases its data from the phone. */
  requestDeletion(deleteContent: boolean): Promise<void>;
  isPending: boolean;
  errorMessage?: string;
}

export function useDeleteAccount(): AccountDeletion {
  const router = useRouter();
  const { api, session } = useConnection();
  const { crashReporter } = useDevice();
  const { mutate, isPending, error } = useApiMutation(deleteAccount, {
    quiet: true,
    async onSuccess() {
      router.dismissTo("/my");
      await session.eraseDeletedAccount().catch(crashReporter.report);
      showToast("계정을 삭제했어요");
    },
  });

  /** The response may have been lost. If the account is gone, the API client reports that. */
  function checkAccount(): void {
    void Promise.allSettled([api.call(getAccount, {})]);
  }

  async function requestDeletion(deleteContent: boolean): Promise<void> {
    const contentNote = deleteContent
      ? "내 글, 댓글, 채팅도 모두 지워져요."
      : "내 글, 댓글, 채팅은 ‘탈퇴한 회원’이 쓴 것으로 남아요.";
    const isConfirmed = await confirm({
      title: "계정을 삭제할까요?",
      message: `${contentNote} 삭제한 계정은 되돌릴 수 없어요.`,
      label: "영구 삭제",
      destructive: true,
    });
    if (isConfirmed)
      mutate({ query: { delete_content: String(deleteContent) } }, { onError: checkAccount });
  }

  return { requestDeletion, isPending, errorMessage: error ? getFailureMessage(error) : undefined };
}
