import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StaffBadge } from "@/components/members/StaffBadge";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import type { Comment } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import { formatAge, getAuthorName } from "@/services/community/postFormat";

/** "난바주민 · 3분 전 · 수정됨". A tap opens the author's profile. */
export function Byline({ content }: { content: Post | Comment }): ReactNode {
  const router = useRouter();
  const { author_id } = content;
  const children = (
    <>
      <StaffBadge role={content.author_role} />
      <AppText variant="caption" ink="muted" style={styles.text}>
        <AppText variant="caption" ink={author_id ? "text" : "muted"} bold={!!author_id}>
          {getAuthorName(content)}
        </AppText>
        {` · ${formatAge(content)}`}
      </AppText>
    </>
  );
  if (!author_id) return <View style={styles.byline}>{children}</View>;
  return (
    <Touchable
      role="link"
      accessibilityHint="프로필을 열어요"
      onPress={() => router.push(`/member/${author_id}`)}
      style={styles.byline}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: GAP.md,
  },
  text: { flexShrink: 1 },
});
