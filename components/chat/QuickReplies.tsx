import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ChipBar } from "@/components/ui/Chip";
import { QUICK_REPLIES } from "@/constants/quickReplies";
import { GAP } from "@/constants/spacing";
import type { Chat } from "@/contract/chats";
import { usePost } from "@/hooks/community/usePost";
import { isUpcomingMeetup } from "@/services/community/meetups";

interface QuickRepliesProps {
  chat: Chat;
  onSend(body: string): void;
}

/** Renders nothing unless the chat's post is open, which the replies assume. */
export function QuickReplies({ chat, onSend }: QuickRepliesProps): ReactNode {
  const post = usePost(chat.post_id).data;
  if (post?.status !== "visible" || post.closed || post.trade_status === "sold") return null;
  if (post.board === "meetup" && !isUpcomingMeetup(post)) return null;
  return (
    <ChipBar>
      {QUICK_REPLIES[post.board][chat.is_post_author ? "author" : "visitor"].map((body) => (
        <Button
          key={body}
          kind="soft"
          small
          label={body}
          style={styles.reply}
          onPress={() => onSend(body)}
        />
      ))}
    </ChipBar>
  );
}

const styles = StyleSheet.create({
  reply: { marginVertical: GAP.xs },
});
