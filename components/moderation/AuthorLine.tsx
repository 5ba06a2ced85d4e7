import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import type { Author } from "@/contract/moderation";
import { useAccount } from "@/hooks/account/useAccount";
import { formatNickname } from "@/services/community/postFormat";

import { SuspensionButton } from "./SuspensionButton";

export function AuthorLine({ author }: { author: Author | null }): ReactNode {
  const account = useAccount();
  return (
    <Inline spread wrap style={styles.line}>
      <Inline style={styles.author}>
        <Icon name="person" size={16} ink="muted" />
        <AppText variant="label" ink="muted" numberOfLines={1} style={styles.shrink}>
          {formatNickname(author?.nickname ?? null)}
        </AppText>
        {!!author?.suspended_at && <Badge tone="danger" label="정지 중" />}
      </Inline>
      {author && author.id !== account?.id && <SuspensionButton member={author} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { marginVertical: -GAP.sm },
  author: { flexShrink: 1, minHeight: TOUCH_TARGET },
  shrink: { flexShrink: 1 },
});
