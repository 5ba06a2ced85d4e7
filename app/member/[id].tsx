import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MemberPosts } from "@/components/members/MemberPosts";
import { ReportSheet } from "@/components/reports/ReportSheet";
import { MenuButton } from "@/components/ui/MenuButton";
import { Screen } from "@/components/ui/Screen";
import { PendingState } from "@/components/ui/States";
import { getMember } from "@/contract/members";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useReportAndBlock } from "@/hooks/reports/useReportAndBlock";
import { getFailureCode } from "@/services/api/failure";

export default function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const query = useApiQuery(getMember, { params: { id } }, { staleTime: 0 });
  const member = getFailureCode(query.error) === "not_found" ? undefined : query.data;
  const { getMemberChoices, reportSheetProps } = useReportAndBlock();
  const hasMenu = member && !member.blocked && member.id !== account?.id;
  return (
    <Screen
      title="프로필"
      actions={
        hasMenu && (
          <MenuButton label="회원 메뉴" choices={getMemberChoices(member.id, member.nickname)} />
        )
      }
    >
      {member ? <MemberPosts member={member} /> : <PendingState query={query} />}
      {account && reportSheetProps && <ReportSheet {...reportSheetProps} />}
    </Screen>
  );
}
