import { type ReactNode, useState } from "react";

import { ReasonSheet } from "@/components/reports/ReasonSheet";
import { ChipSelect } from "@/components/ui/ChipSelect";
import { PagedList } from "@/components/ui/PagedList";
import { EmptyState } from "@/components/ui/States";
import { REPORT_REASONS } from "@/constants/reasons";
import { listPlacesByStatus, type PlaceReview, type ReviewStatus } from "@/contract/moderation";
import { hasPendingEdit } from "@/contract/placeEdits";
import { setPlaceStatus } from "@/contract/places";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useQueueRefresh } from "@/hooks/moderation/useQueueRefresh";
import { MODERATION_QUERIES } from "@/services/api/queryGroups";
import { getExpectedState } from "@/services/moderation/expectedState";
import { showToast } from "@/stores/ui/toast";

import { HideSheet } from "./HideSheet";
import { PlaceReviewCard } from "./PlaceReviewCard";

const STATUS_LABELS: Record<ReviewStatus, string> = {
  pending: "검토 대기",
  verified: "인증됨",
  rejected: "반려됨",
};

const EMPTY_TITLES: Record<ReviewStatus, string> = {
  pending: "검토할 장소가 없어요",
  verified: "인증한 장소가 없어요",
  rejected: "반려한 장소가 없어요",
};

export function PlaceReviews(): ReactNode {
  const [status, setStatus] = useState<ReviewStatus>("pending");
  const [sheet, setSheet] = useState<{ action: "reject" | "hide"; place: PlaceReview }>();
  const closeSheet = (): void => setSheet(undefined);
  const pages = useApiPages(listPlacesByStatus, { query: { status } });
  useQueueRefresh(pages);
  const verifyMutation = useApiMutation(setPlaceStatus, {
    refreshes: MODERATION_QUERIES,
    onSuccess: () => showToast("인증했어요. 이제 모두에게 보여요"),
  });
  const rejectMutation = useApiMutation(setPlaceStatus, {
    refreshes: MODERATION_QUERIES,
    quiet: true,
    onSuccess: () => showToast("반려했어요"),
  });

  return (
    <>
      <PagedList
        pages={pages}
        separate
        header={<ChipSelect labels={STATUS_LABELS} value={status} onChange={setStatus} />}
        empty={
          <EmptyState
            icon="pin"
            title={EMPTY_TITLES[status]}
            message="회원이 등록한 장소는 검토 대기에 모여요"
          />
        }
        renderRow={(place) => (
          <PlaceReviewCard
            place={place}
            isVerifying={
              verifyMutation.isPending && verifyMutation.variables.params.id === place.id
            }
            onVerify={() =>
              verifyMutation.mutate({
                params: { id: place.id },
                body: { status: "verified", ...getExpectedState(place) },
              })
            }
            onReject={() => setSheet({ action: "reject", place })}
            onHide={() => setSheet({ action: "hide", place })}
          />
        )}
      />
      {sheet?.action === "hide" && (
        <HideSheet targetType="place" item={sheet.place} onClose={closeSheet} />
      )}
      {sheet?.action === "reject" && (
        <ReasonSheet
          title={hasPendingEdit(sheet.place) ? "수정 반려" : "장소 반려"}
          note="등록한 회원이 이 사유를 보고 고쳐서 다시 낼 수 있어요."
          reasons={REPORT_REASONS.place}
          submitLabel="반려하고 알리기"
          draftKey={`reject.${sheet.place.id}`}
          onSubmit={(reason) =>
            rejectMutation.mutateAsync({
              params: { id: sheet.place.id },
              body: { status: "rejected", reason, ...getExpectedState(sheet.place) },
            })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
