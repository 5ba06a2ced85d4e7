import type { ReactNode } from "react";

import { ProfileSummary } from "@/components/account/ProfileSummary";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TabScreen } from "@/components/ui/TabScreen";
import { useAccount } from "@/hooks/useAccount";
import { useSignOut } from "@/hooks/useSignOut";

export default function MyTab(): ReactNode {
  const account = useAccount();
  const signOut = useSignOut();
  return (
    <TabScreen title="마이">
      <ScrollBody>
        <ProfileSummary />
        {account && (
          <RowGroup>
            <Row title="로그아웃" ink="danger" trailing={null} onPress={signOut} />
          </RowGroup>
        )}
      </ScrollBody>
    </TabScreen>
  );
}
