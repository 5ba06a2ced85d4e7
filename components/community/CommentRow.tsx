import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import type { Comment } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import type { MenuChoices } from "@/stores/ui/dialogs";

import { CommentBody } from "./CommentBody";

interface CommentRowProps {
  post: Post;
  comment: Comment;
  /** Undefined when the post accepts no comments. */
  onReply?(): void;
  menuChoices: MenuChoices;
}

export function CommentRow({ post, comment, onReply, menuChoices }: CommentRowProps): ReactNode {
  const { body, deleted, secret, parent_id } = comment;
  const action = onReply && <Button kind="plain" small label="답글" onPress={onReply} />;
  return (
    <View role="article" style={styles.row}>
      {!!parent_id && <Icon name="reply" size={18} ink="muted" />}
      <View style={styles.content}>
        {deleted && (
          <AppText variant="label" ink="muted">
            삭제됐거나 볼 수 없는 댓글이에요
          </AppText>
        )}
        {secret && !deleted && (
          <Inline gap={GAP.xs}>
            <Icon name="lock" size={16} ink="muted" />
            <AppText variant={body ? "caption" : "label"} ink="muted">
              {body ? "비밀 댓글" : "비밀 댓글이에요"}
            </AppText>
          </Inline>
        )}
        {!!body && (
          <CommentBody post={post} comment={comment} action={action} menuChoices={menuChoices} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.sm, padding: GAP.lg },
  content: { flex: 1, gap: GAP.xs },
});
