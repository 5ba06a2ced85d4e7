import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PostBadge } from "@/components/community/PostBadge";
import { Thumbnail } from "@/components/photos/Thumbnail";
import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Touchable } from "@/components/ui/Touchable";
import { BOARD_ICONS } from "@/constants/boards";
import { GAP, RADIUS } from "@/constants/spacing";
import type { Chat } from "@/contract/chats";
import { usePost } from "@/hooks/community/usePost";
import { usePalette } from "@/hooks/ui/usePalette";
import { getFailureCode } from "@/services/api/failure";
import { MISSING_POST_TEXT } from "@/services/chat/chatFormat";
import { formatKeyDetail } from "@/services/community/postFormat";

import { TradeStatusButton } from "./TradeStatusButton";

export function PinnedPost({ chat }: { chat: Chat }): ReactNode {
  const router = useRouter();
  const backgroundColor = usePalette().card;
  const { data, error } = usePost(chat.post_id);
  const isMissing =
    chat.post_title === null || data?.status === "deleted" || getFailureCode(error) === "not_found";
  const post = isMissing ? undefined : data;

  return (
    <Inline gap={0} style={[styles.card, { backgroundColor }]}>
      <Touchable
        disabled={isMissing}
        onPress={() => router.navigate(`/post/${chat.post_id}`)}
        style={styles.link}
      >
        <Thumbnail
          url={isMissing ? null : chat.post_photo_url}
          icon={BOARD_ICONS[chat.post_board]}
          size={44}
        />
        <View style={styles.texts}>
          <AppText
            variant="label"
            ink={isMissing ? "muted" : "text"}
            numberOfLines={isMissing ? 2 : 1}
          >
            {isMissing ? MISSING_POST_TEXT : (post?.title ?? chat.post_title)}
          </AppText>
          {post && (
            <Inline wrap>
              <PostBadge post={post} />
              <AppText
                variant="label"
                bold
                numberOfLines={post.meet_at ? undefined : 1}
                style={styles.keyDetail}
              >
                {formatKeyDetail(post)}
              </AppText>
            </Inline>
          )}
        </View>
      </Touchable>
      {chat.is_post_author && !!post?.trade_status && <TradeStatusButton post={post} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GAP.lg,
    marginVertical: GAP.xs,
    paddingRight: GAP.md,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP.md, padding: GAP.md },
  texts: { flex: 1, gap: 2 },
  keyDetail: { flexShrink: 1 },
});
