import { useRouter } from "expo-router";

import { addKeyword, listKeywords } from "@/contract/keywords";
import type { Choice } from "@/services/ui/controls";
import { showToast } from "@/stores/ui/toast";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useMemberGate } from "@/hooks/account/useMemberGate";
import { usePushPermission } from "./usePushPermission";

/** Returns an action that adds `searchText` as a keyword alert, or undefined if it is not a valid keyword. */
export function useKeywordAction(searchText: string | undefined): Choice | undefined {
  const router = useRouter();
  const runAsMember = useMemberGate();
  const { requestPermission } = usePushPermission();
  const addMutation = useApiMutation(addKeyword, {
    refreshes: [listKeywords],
    onSuccess() {
      showToast("키워드를 추가했어요");
      router.navigate("/keywords");
      requestPermission();
    },
  });
  const body = addKeyword.body.safeParse({ keyword: searchText }).data;
  if (!body) return undefined;

  return {
    label: `‘${body.keyword}’ 새 글 알림 받기`,
    onPress: () => runAsMember(() => addMutation.mutate({ body })),
  };
}
