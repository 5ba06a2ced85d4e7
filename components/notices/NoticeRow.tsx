import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconTile, type Tile } from "@/components/ui/IconTile";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS } from "@/constants/spacing";
import type { Notice, NoticeKind } from "@/contract/notices";
import { usePalette } from "@/hooks/ui/usePalette";
import { formatAgo, joinDetails } from "@/services/ui/format";

const TILES: Record<NoticeKind, Tile> = {
  keyword: { icon: "tag", hue: "orange" },
  comment: { icon: "comment", hue: "blue" },
  reply: { icon: "reply", hue: "blue" },
  answer_selected: { icon: "checkCircle", hue: "green" },
  price_dropped: { icon: "yen", hue: "orange" },
  meetup_joined: { icon: "people", hue: "purple" },
  meetup_promoted: { icon: "people", hue: "green" },
  meetup_changed: { icon: "calendar", hue: "orange" },
  meetup_hidden: { icon: "calendar", hue: "red" },
  meetup_cancelled: { icon: "calendar", hue: "red" },
  meetup_reminder: { icon: "clock", hue: "purple" },
  host_comment: { icon: "comment", hue: "purple" },
  post_hidden: { icon: "hidden", hue: "gray" },
  comment_hidden: { icon: "hidden", hue: "gray" },
  post_restored: { icon: "checkCircle", hue: "green" },
  comment_restored: { icon: "checkCircle", hue: "green" },
  message_removed: { icon: "hidden", hue: "gray" },
  nickname_reset: { icon: "person", hue: "gray" },
  place_verified: { icon: "verified", hue: "green" },
  place_rejected: { icon: "pin", hue: "red" },
  place_hidden: { icon: "hidden", hue: "gray" },
  place_edit_approved: { icon: "verified", hue: "green" },
  place_edit_rejected: { icon: "edit", hue: "red" },
  tip_hidden: { icon: "hidden", hue: "gray" },
  tip_restored: { icon: "checkCircle", hue: "green" },
  moderation_queue: { icon: "shield", hue: "indigo" },
  place_restored: { icon: "pin", hue: "green" },
};

/** For a kind that a newer server added. */
const DEFAULT_TILE: Tile = { icon: "bell", hue: "blue" };

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress(): void }): ReactNode {
  const { tint } = usePalette();
  const { kind, headline, subject, quote, read, created_at } = notice;
  // Without a screen to open, this row is the only place to read a moderator's reason.
  const hasScreen = !!(notice.post_id ?? notice.place_id);
  const relativeTime = formatAgo(created_at);
  return (
    <Touchable
      aria-label={joinDetails(!read && "읽지 않음", headline, quote, subject, relativeTime)}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile {...(TILES[kind] ?? DEFAULT_TILE)} size={36} />
      <View style={styles.texts}>
        <AppText variant="label" ink={read ? "muted" : "text"} bold={!read}>
          {headline}
        </AppText>
        <AppText numberOfLines={hasScreen ? 2 : undefined}>{quote ?? subject}</AppText>
        <AppText variant="caption" ink="muted" numberOfLines={hasScreen ? 1 : undefined}>
          {joinDetails(relativeTime, quote && subject)}
        </AppText>
      </View>
      <View style={[styles.dot, !read && { backgroundColor: tint }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.md, paddingHorizontal: GAP.lg, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
  dot: { width: 9, height: 9, marginTop: 6, borderRadius: RADIUS.capsule },
});
