import { type Href, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PhotoStrip } from "@/components/photos/PhotoStrip";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Inline } from "@/components/ui/Inline";
import { TARGET_LABELS } from "@/constants/reasons";
import { GAP } from "@/constants/spacing";
import { formatHours } from "@/contract/hoursFormat";
import type { TargetDetail } from "@/contract/moderation";

/** Returns undefined when a moderator cannot open the screen of `target`. */
function getTargetHref({ id, target_type, status, comment }: TargetDetail): Href | undefined {
  if (status === "deleted" || ["message", "tip"].includes(target_type)) return undefined;
  if (target_type === "member") return `/member/${id}`;
  if (target_type === "place" || target_type === "place_correction") return `/place/${id}`;
  if (comment) return comment.post_hidden ? undefined : `/post/${comment.post_id}`;
  return status === "visible" ? `/post/${id}` : undefined;
}

export function TargetContent({ target }: { target: TargetDetail }): ReactNode {
  const router = useRouter();
  const { target_type, status, title, body, opening_hours, comment } = target;
  const href = getTargetHref(target);
  return (
    <>
      <Inline spread>
        <Inline wrap style={styles.badges}>
          <Badge label={comment?.secret ? "비밀 댓글" : TARGET_LABELS[target_type]} />
          {status === "hidden" && <Badge tone="warning" label="숨겨짐" />}
          {status === "deleted" && <Badge tone="muted" label="삭제됨" />}
          {comment?.post_hidden && <Badge tone="muted" label="원문 숨겨짐" />}
        </Inline>
        {href && (
          <Button
            small
            kind="plain"
            label={target_type === "member" ? "프로필 보기" : "원문 보기"}
            onPress={() => router.navigate(href)}
            style={styles.link}
          />
        )}
      </Inline>
      {comment && (
        <AppText variant="caption" ink="muted">
          {comment.post_title ? `‘${comment.post_title}’에 단 댓글` : "삭제된 글에 단 댓글"}
        </AppText>
      )}
      {!!title && <AppText bold>{title}</AppText>}
      {!!body && <AppText variant={title ? "label" : "body"}>{body}</AppText>}
      {opening_hours && <AppText variant="label">{formatHours(opening_hours)}</AppText>}
      {status === "deleted" && (
        <AppText ink="muted">
          {target_type === "member" ? "탈퇴했어요" : "올린 회원이 삭제했어요"}
        </AppText>
      )}
      <PhotoStrip small urls={target.photo_urls} />
      <Banner tone="warning" icon="hidden" message={target.hidden_reason ?? undefined} />
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
  link: { marginVertical: -GAP.md },
});
