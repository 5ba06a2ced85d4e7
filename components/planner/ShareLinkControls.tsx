import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { FailureBanner, LoadingState } from "@/components/ui/States";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { DEFAULT_SHARE_OPTIONS, getCalendarUrl, type ShareKind } from "@/contract/planShares";
import { openLink } from "@/hooks/navigation/openLink";
import { useShareLink } from "@/hooks/planner/useShareLink";
import { copyText } from "@/hooks/ui/copyText";
import { confirm } from "@/stores/ui/dialogs";

interface ShareLinkControlsProps {
  kind: ShareKind;
  id: string;
  onSend(url: string): void;
}

export function ShareLinkControls({ kind, id, onSend }: ShareLinkControlsProps): ReactNode {
  const { query, pendingOptions, saveShare } = useShareLink(kind, id);

  async function confirmAndEndShare(): Promise<void> {
    const isConfirmed = await confirm({
      title: "공유를 끝낼까요?",
      message: "보낸 링크가 더는 열리지 않아요.",
      label: "끝내기",
      destructive: true,
    });
    if (isConfirmed) saveShare(null);
  }

  if (!query.data)
    return query.error ? (
      <FailureBanner error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingState />
    );
  const { url, ...savedOptions } = query.data;
  const options = pendingOptions ?? savedOptions;
  if (!url) {
    return (
      <>
        <Banner message="링크가 있으면 누구나 앱 없이 최신 일정을 볼 수 있어요. 메모와 경비는 따로 켜야 보여요" />
        <Button
          label="링크 만들기"
          busy={!!pendingOptions}
          onPress={() => saveShare(DEFAULT_SHARE_OPTIONS)}
        />
      </>
    );
  }
  return (
    <>
      <ButtonRow>
        <Button kind="soft" label="링크 복사" onPress={() => copyText(url)} />
        <Button label="링크 보내기" onPress={() => onSend(url)} />
      </ButtonRow>
      <Footnote>{`링크가 있으면 누구나 ${kind === "trip" ? "일정과 숙소를" : "일정을"} 볼 수 있어요.`}</Footnote>
      <RowGroup>
        <SwitchRow
          title="메모도 보여 주기"
          isOn={options.include_memos}
          onChange={(include_memos) => saveShare({ ...options, include_memos })}
        />
        <SwitchRow
          title="경비도 보여 주기"
          isOn={options.include_costs}
          onChange={(include_costs) => saveShare({ ...options, include_costs })}
        />
      </RowGroup>
      <RowGroup>
        <Row
          title="캘린더에 추가"
          ink="tint"
          trailing={null}
          onPress={() => openLink(getCalendarUrl(url))}
        />
        <Row title="공유 끝내기" ink="danger" trailing={null} onPress={confirmAndEndShare} />
      </RowGroup>
    </>
  );
}
