import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Inline } from "@/components/ui/Inline";
import { LinkedText } from "@/components/ui/LinkedText";
import { MenuButton } from "@/components/ui/MenuButton";
import { GAP } from "@/constants/spacing";
import type { Comment } from "@/contract/comments";
import type { Post } from "@/contract/posts";
import { getAuthorName, getCommentLabel } from "@/services/community/postFormat";
import type { MenuChoices } from "@/stores/ui/dialogs";

import { Byline } from "./Byline";
import { HiddenBanner } from "./HiddenBanner";

interface CommentBodyProps {
  post: Post;
  comment: Comment;
  /** Rendered next to the menu button. */
  action?: ReactNode;
  menuChoices: MenuChoices;
}

/** The text of a comment or answer, followed by its byline and buttons. */
export function CommentBody({ post, comment, action, menuChoices }: CommentBodyProps): ReactNode {
  const isByPostAuthor = comment.author_id !== null && comment.author_id === post.author_id;
  return (
    <>
      {comment.hidden && <HiddenBanner reason={comment.hidden_reason} />}
      <LinkedText variant="prose" selectable>
        {comment.body ?? ""}
      </LinkedText>
      <Inline gap={GAP.xs} wrap style={styles.footer}>
        {isByPostAuthor && <Badge label="글쓴이" />}
        <View style={styles.byline}>
          <Byline content={comment} />
        </View>
        <Inline gap={GAP.xs} style={styles.buttons}>
          {!comment.hidden && action}
          <MenuButton
            small
            label={`${getAuthorName(comment)}님의 ${getCommentLabel(post)} 메뉴`}
            choices={menuChoices}
          />
        </Inline>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  // Negative margins let the touch targets overlap the parent's padding.
  footer: { marginTop: -GAP.sm, marginBottom: -GAP.md, marginRight: -GAP.md },
  // The buttons wrap when they would leave the byline less than its `flexBasis`.
  byline: { flexGrow: 1, flexBasis: "40%" },
  buttons: { marginLeft: "auto" },
});
