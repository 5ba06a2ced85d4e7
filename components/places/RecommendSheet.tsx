import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { FormField } from "@/components/ui/FormField";
import { Sheet } from "@/components/ui/Sheet";
import { PendingState } from "@/components/ui/States";
import { SubmitButton } from "@/components/ui/SubmitButton";
import type { EndpointReply } from "@/contract/endpoint";
import {
  getRecommendations,
  recommendPlace,
  TIP_LIMIT,
  withdrawRecommendation,
} from "@/contract/recommendations";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useForm } from "@/hooks/ui/useForm";
import { RECOMMENDATION_QUERIES } from "@/services/api/queryGroups";
import { showToast } from "@/stores/ui/toast";

interface RecommendSheetProps {
  placeId: string;
  onClose(): void;
}

type RecommendFormProps = RecommendSheetProps &
  Pick<EndpointReply<typeof getRecommendations>, "mine">;

function RecommendForm({ placeId, mine, onClose }: RecommendFormProps): ReactNode {
  const params = { id: placeId };
  const saveMutation = useApiMutation(recommendPlace, {
    refreshes: RECOMMENDATION_QUERIES,
    quiet: true,
  });
  const withdrawMutation = useApiMutation(withdrawRecommendation, {
    refreshes: RECOMMENDATION_QUERIES,
    onSuccess: onClose,
  });
  const form = useForm({
    initialValues: { tip: mine?.tip ?? "" },
    schema: recommendPlace.body,
    draftKey: `tip.${placeId}`,
    async onSubmit(body) {
      await saveMutation.mutateAsync({ params, body });
      showToast(mine ? "저장했어요" : "추천했어요");
      onClose();
    },
  });

  return (
    <>
      {mine?.hidden_reason ? (
        <Footnote>숨겨진 팁은 고칠 수 없어요.</Footnote>
      ) : (
        <>
          <FormField
            form={form}
            name="tip"
            label="한 줄 팁 (선택)"
            placeholder="예: 토요일 오전은 예약하고 가세요"
            hint="팁은 닉네임과 함께 모두에게 보여요"
            limit={TIP_LIMIT}
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton form={form} label={mine ? "저장" : "추천 남기기"} />
        </>
      )}
      {mine && (
        <Button
          kind="danger"
          label={mine.tip ? "추천과 팁 지우기" : "추천 취소"}
          busy={withdrawMutation.isPending}
          onPress={() => withdrawMutation.mutate({ params })}
        />
      )}
    </>
  );
}

/** Loads the member's recommendation first, since the sheet may open straight after a sign-in. */
export function RecommendSheet(props: RecommendSheetProps): ReactNode {
  const query = useApiQuery(getRecommendations, { params: { id: props.placeId } });
  return (
    <Sheet title="장소 추천" onClose={props.onClose}>
      {query.data ? (
        <RecommendForm {...props} mine={query.data.mine} />
      ) : (
        <PendingState query={query} />
      )}
    </Sheet>
  );
}
