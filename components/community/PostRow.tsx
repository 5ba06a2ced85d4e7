import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Thumbnail } from "@/components/photos/Thumbnail";
import { MissingWordNote } from "@/components/search/MissingWordNote";
import { AppText } from "@/components/ui/AppText";
import { ContentRow } from "@/components/ui/ContentRow";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { BOARD_ICONS, BOARD_LABELS } from "@/constants/boards";
import type { IconName } from "@/constants/icons";
import { POST_WARD_NAMES } from "@/content/postWards";
import type { PostSummary } from "@/contract/posts";
import { formatAttendeeCount, isUpcomingMeetup } from "@/services/community/meetups";
import { formatAgo, joinDetails } from "@/services/ui/format";
import { getAuthorName, getCommentLabel, formatKeyDetail } from "@/services/community/postFormat";

import { PostBadge } from "./PostBadge";

interface PostRowProps {
  post: PostSummary;
  /** For a list that mixes boards. */
  showsBoard?: boolean;
  /** Replaces the badge of the post's own state. */
  badge?: ReactNode;
}

function Counter({
  icon,
  label,
  text,
}: {
  icon: IconName;
  label: string;
  text: string | number;
}): ReactNode {
  return (
    <Inline gap={3} role="img" aria-label={label}>
      <Icon name={icon} size={14} ink="muted" />
      <AppText variant="caption" ink="muted">
        {text}
      </AppText>
    </Inline>
  );
}

function PostCounters({ post }: PostRowProps): ReactNode {
  const { comment_count, save_count } = post;
  const attendeeText = formatAttendeeCount(post);
  const hasAttendance =
    isUpcomingMeetup(post) && (post.attendee_count > 0 || post.capacity !== null);
  return (
    <>
      {hasAttendance && (
        <Counter icon="people" label={`참석 ${attendeeText}`} text={attendeeText} />
      )}
      {post.board === "trade" && save_count > 0 && (
        <Counter icon="bookmark" label={`${save_count}명이 저장`} text={save_count} />
      )}
      {comment_count > 0 && (
        <Counter
          icon="comment"
          label={`${getCommentLabel(post)} ${comment_count}개`}
          text={comment_count}
        />
      )}
    </>
  );
}

export function PostRow({ post, showsBoard, badge }: PostRowProps): ReactNode {
  const router = useRouter();
  const { id, board, photo_urls } = post;
  const isStub = post.status === "deleted";
  const keyDetail = formatKeyDetail(post);
  const thumbnail = (
    <Thumbnail url={photo_urls[0]} icon={BOARD_ICONS[board]} size={board === "trade" ? 72 : 56} />
  );
  // The board and ward replace the nickname, because a narrow row would truncate the time.
  const origin = joinDetails(
    showsBoard && BOARD_LABELS[board],
    post.ward_id && POST_WARD_NAMES.get(post.ward_id),
  );
  const byline = (
    <AppText variant="caption" ink="muted" numberOfLines={1} style={!keyDetail && styles.fill}>
      {joinDetails(origin || (!isStub && getAuthorName(post)), formatAgo(post.created_at))}
    </AppText>
  );

  return (
    <ContentRow
      leading={board === "trade" && !isStub && thumbnail}
      trailing={board !== "trade" && photo_urls.length > 0 && thumbnail}
      onPress={() => router.navigate({ pathname: "/post/[id]", params: { id } })}
    >
      <AppText numberOfLines={2} ink={isStub ? "muted" : "text"}>
        {isStub ? "삭제된 글이에요" : post.title}
      </AppText>
      {!!keyDetail && byline}
      <Inline wrap={board === "trade" || board === "meetup"}>
        {badge || <PostBadge post={post} />}
        {keyDetail ? (
          <AppText
            variant={board === "trade" ? "body" : "label"}
            ink={post.price_yen === 0 ? "tint" : "text"}
            bold
            numberOfLines={1}
            style={styles.keyDetail}
          >
            {keyDetail}
          </AppText>
        ) : (
          byline
        )}
        <PostCounters post={post} />
      </Inline>
      <MissingWordNote word={post.missing_word} />
    </ContentRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  keyDetail: { flexGrow: 1, flexShrink: 1 },
});
