import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoStrip } from "@/components/photos/PhotoStrip";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import type { IconName } from "@/constants/icons";
import { GAP } from "@/constants/spacing";
import type { Post } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { formatByline, formatMeetingTime, formatPrice } from "@/services/community/postFormat";

import { HiddenBanner } from "./HiddenBanner";
import { PostBadge } from "./PostBadge";
import { SaleActions } from "./SaleActions";

function DetailLine({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Inline gap={GAP.sm}>
      <Icon name={icon} size={20} />
      <AppText bold selectable style={styles.detail}>
        {text}
      </AppText>
    </Inline>
  );
}

export function PostCard({ post }: { post: Post }): ReactNode {
  const isAuthor = useAccount()?.id === post.author_id;
  if (post.status === "deleted") {
    return (
      <Surface>
        <AppText ink="muted">삭제된 글이에요</AppText>
      </Surface>
    );
  }
  return (
    <>
      {post.status === "hidden" && <HiddenBanner reason={post.hidden_reason} />}
      <Surface style={styles.card}>
        <View style={styles.header}>
          <PostBadge post={post} />
          <AppText variant="title" role="heading" selectable>
            {post.title}
          </AppText>
          <AppText variant="caption" ink="muted">
            {formatByline(post)}
          </AppText>
        </View>
        <PhotoStrip urls={post.photo_urls} />
        {post.price_yen !== null && (
          <AppText variant="title" ink={post.price_yen === 0 ? "tint" : "text"}>
            {formatPrice(post.price_yen)}
          </AppText>
        )}
        <DetailLine icon="yen" text={post.wage_text} />
        <DetailLine icon="calendar" text={post.meet_at && formatMeetingTime(post.meet_at)} />
        <DetailLine icon="pin" text={post.meet_place} />
        {!!post.body && (
          <AppText variant="prose" selectable>
            {post.body}
          </AppText>
        )}
        {isAuthor && <SaleActions sale={post} />}
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  header: { gap: 6 },
  detail: { flex: 1 },
});
