import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoStrip } from "@/components/photos/PhotoStrip";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { LinkedText } from "@/components/ui/LinkedText";
import { Surface } from "@/components/ui/Surface";
import type { IconName } from "@/constants/icons";
import { GAP } from "@/constants/spacing";
import { POST_WARD_NAMES } from "@/content/postWards";
import type { Post } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { formatMeetingTime } from "@/services/community/postFormat";
import { getWageWarning } from "@/services/community/wage";

import { Byline } from "./Byline";
import { HiddenBanner } from "./HiddenBanner";
import { JobDetails } from "./JobDetails";
import { PostBadge } from "./PostBadge";
import { SaleActions } from "./SaleActions";
import { SalePrice } from "./SalePrice";

function DetailLine({ icon, text }: { icon: IconName; text?: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Inline gap={GAP.sm}>
      <Icon name={icon} size={20} />
      <LinkedText bold selectable style={styles.detail}>
        {text}
      </LinkedText>
    </Inline>
  );
}

export function PostCard({ post }: { post: Post }): ReactNode {
  const account = useAccount();
  const canChangeStatus =
    post.status === "visible" && account?.id === post.author_id && !account.suspended_at;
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
          <View style={styles.byline}>
            <Byline content={post} />
          </View>
        </View>
        <PhotoStrip urls={post.photo_urls} />
        {post.price_yen !== null && <SalePrice priceYen={post.price_yen} />}
        <DetailLine icon="yen" text={post.wage_text} />
        <Banner tone="warning" icon="alert" message={getWageWarning(post.wage_text)} />
        <DetailLine icon="calendar" text={post.meet_at && formatMeetingTime(post.meet_at)} />
        <DetailLine
          icon="pin"
          text={post.ward_id ? POST_WARD_NAMES.get(post.ward_id) : post.meet_place}
        />
        {!!post.body && (
          <LinkedText variant="prose" selectable>
            {post.body}
          </LinkedText>
        )}
        {post.wage_text !== null && <JobDetails job={post} canClose={canChangeStatus} />}
        {canChangeStatus && <SaleActions sale={post} />}
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  header: { gap: 6 },
  // Lets the touch target overlap the gaps around it.
  byline: { marginVertical: -GAP.md },
  detail: { flex: 1 },
});
