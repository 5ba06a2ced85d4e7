import type { ReactNode } from "react";

import { MapCard } from "@/components/map/MapCard";
import { PhotoStrip } from "@/components/photos/PhotoStrip";
import { PlaceChanges } from "@/components/places/PlaceChanges";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Surface } from "@/components/ui/Surface";
import { GAP, RADIUS } from "@/constants/spacing";
import type { PlaceReview } from "@/contract/moderation";
import { hasPendingEdit } from "@/contract/placeEdits";
import { CATEGORY_NAMES, type PlaceStatus } from "@/contract/places";
import { boxAround } from "@/services/map/geometry";
import { formatReviewDetails } from "@/services/places/placeChanges";
import { formatAgo, joinDetails } from "@/services/ui/format";

import { AuthorLine } from "./AuthorLine";
import { OpenReports } from "./OpenReports";

const MAP_HEIGHT = 150;
const MAP_RADIUS_METRES = 250;

const CHANGE_TITLES: Record<PlaceStatus, string> = {
  pending: "바뀐 내용",
  verified: "인증한 뒤 바뀐 내용",
  rejected: "반려한 뒤 바뀐 내용",
  hidden: "숨긴 뒤 바뀐 내용",
};

interface PlaceReviewCardProps {
  place: PlaceReview;
  isVerifying: boolean;
  onVerify(): void;
  onReject(): void;
  onHide(): void;
}

export function PlaceReviewCard({
  place: listing,
  isVerifying,
  onVerify,
  onReject,
  onHide,
}: PlaceReviewCardProps): ReactNode {
  const hasEdit = hasPendingEdit(listing);
  const place = hasEdit ? { ...listing, ...listing.edit?.changes } : listing;
  const { id, name, lat, lng, status, previous_version: previous } = place;
  const details = formatReviewDetails(place);
  return (
    <Surface>
      <AppText variant="caption" ink="muted">
        {joinDetails(
          CATEGORY_NAMES[place.category],
          place.korean_spoken && "한국어 가능",
          `${formatAgo(place.created_at)} 등록`,
        )}
      </AppText>
      <AppText bold>{name}</AppText>
      <AppText variant="label" japanese selectable>
        {place.address}
      </AppText>
      {!!details && (
        <AppText variant="label" selectable>
          {details}
        </AppText>
      )}
      <MapCard
        still
        height={MAP_HEIGHT}
        focus={boxAround(place, MAP_RADIUS_METRES)}
        pins={[{ id, lat, lng, label: name, mark: "pin", hue: "red" }]}
        style={{ borderRadius: RADIUS.control }}
      />
      <PhotoStrip small urls={place.photo_urls} />
      <Banner tone="warning" message={place.status_reason ?? undefined} />
      {hasEdit && (
        <PlaceChanges
          title="수정 요청"
          note="반려해도 지금 공개된 내용은 그대로예요"
          before={listing}
          after={place}
        />
      )}
      {previous && (
        <PlaceChanges
          title={CHANGE_TITLES[previous.status]}
          note={previous.status_reason ? `당시 사유: ${previous.status_reason}` : undefined}
          before={previous}
          after={place}
        />
      )}
      {place.author && <AuthorLine author={place.author} />}
      {place.report_count > 0 && (
        <OpenReports reports={place.reports} totalCount={place.report_count} />
      )}
      <ButtonRow style={{ marginTop: GAP.xs }}>
        <Button small kind="danger" label="숨기기" onPress={onHide} />
        {(status === "pending" || hasEdit) && (
          <Button small kind="neutral" label="반려" onPress={onReject} />
        )}
        {(status !== "verified" || hasEdit) && (
          <Button
            small
            label={hasEdit ? "수정 승인" : "인증"}
            busy={isVerifying}
            onPress={onVerify}
          />
        )}
      </ButtonRow>
    </Surface>
  );
}
