import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import type { Comment } from "@/contract/comments";
import { formatByline, getAuthorName } from "@/services/postFormat";

import { HiddenBanner } from "./HiddenBanner";

interface CommentBodyProps {
  comment: Comment;
  /** Rendered next to the menu button. */
  action: ReactNode;
  onMenu(): void;
}

/** The text of a comment or answer, followed by its byline and buttons. */
export function CommentBody({ comment, action, onMenu }: CommentBodyProps): ReactNode {
  return (
    <>
      {comment.hidden && <HiddenBanner reason={comment.hidden_reason} />}
      <AppText variant="prose" selectable>
        {comment.body}
      </AppText>
      <Inline gap={0} style={styles.footer}>
        <AppText variant="caption" ink="muted" style={styles.byline}>
          {formatByline(comment)}
        </AppText>
        {!comment.hidden && action}
        <IconButton
          icon="more"
          label={`${getAuthorName(comment)} 님의 댓글 메뉴`}
          ink="muted"
          size={20}
          onPress={onMenu}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  // Negative margins let the touch targets overlap the parent's padding.
  footer: { marginTop: -GAP.sm, marginBottom: -GAP.md, marginRight: -GAP.md },
  byline: { flex: 1 },
});
