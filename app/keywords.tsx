import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { KeywordForm } from "@/components/notices/KeywordForm";
import { KeywordPushBanner } from "@/components/notices/KeywordPushBanner";
import { KeywordRow } from "@/components/notices/KeywordRow";
import { PermissionBanner } from "@/components/notices/PermissionBanner";
import { Footnote } from "@/components/ui/Footnote";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { EmptyState, FailureBanner, PendingState } from "@/components/ui/States";
import { MAX_DAILY_KEYWORD_PUSHES, listKeywords, MAX_KEYWORDS } from "@/contract/keywords";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { usePushPermission } from "@/hooks/notices/usePushPermission";

function Keywords(): ReactNode {
  const keywords = useApiQuery(listKeywords, {});
  const { permission, requestPermission } = usePushPermission();
  if (!keywords.data) return <PendingState query={keywords} />;

  const alerts = keywords.data.items;
  const isEmpty = alerts.length === 0;
  return (
    <ScrollBody>
      {(!isEmpty || permission === "denied") && <PermissionBanner />}
      <KeywordPushBanner />
      {/* iOS shows its prompt only once, so it is deferred until the first keyword is added. */}
      <KeywordForm alerts={alerts} onAdded={() => isEmpty && requestPermission()} />
      {isEmpty ? (
        <EmptyState
          icon="bellAdd"
          title="기다리는 글이 있나요?"
          message="찾는 물건이나 동네를 키워드로 추가해 보세요"
        />
      ) : (
        <Section title="내 키워드" note={`${alerts.length}/${MAX_KEYWORDS}`}>
          <RowGroup>
            {alerts.map((alert) => (
              <KeywordRow key={alert.id} alert={alert} />
            ))}
          </RowGroup>
          {keywords.isRefetchError && (
            <FailureBanner error={keywords.error} onRetry={keywords.refetch} />
          )}
          <Footnote>
            키워드 알림은 하루 {MAX_DAILY_KEYWORD_PUSHES}번까지 울려요. 그 뒤에 올라온 글은 알림함에
            모아 둘게요.
          </Footnote>
        </Section>
      )}
    </ScrollBody>
  );
}

export default function KeywordsScreen(): ReactNode {
  return (
    <Screen title="키워드 알림">
      <MembersOnly reason="로그인하면 기다리는 글이 올라올 때 알려 드려요">
        <Keywords />
      </MembersOnly>
    </Screen>
  );
}
