import type { ReactNode } from "react";

import { RestoredEditBanner } from "@/components/ui/DraftBanner";
import { FormField } from "@/components/ui/FormField";
import { Sheet } from "@/components/ui/Sheet";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { type Comment, COMMENT_LIMIT, commentText } from "@/contract/comments";
import { useUpdateComment } from "@/hooks/community/useCommentMutations";
import { useEditForm } from "@/hooks/ui/useEditForm";

interface CommentEditSheetProps {
  comment: Comment;
  title: string;
  onClose(): void;
}

export function CommentEditSheet({ comment, title, onClose }: CommentEditSheetProps): ReactNode {
  const updateMutation = useUpdateComment();
  const { form, discardDraft } = useEditForm({
    initialValues: { body: comment.body ?? "" },
    schema: commentText,
    draftKey: `comment.${comment.id}`,
    async onSubmit({ body }) {
      if (body) await updateMutation.mutateAsync({ params: { id: comment.id }, body: { body } });
      onClose();
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <RestoredEditBanner onDiscard={discardDraft} />
      <FormField form={form} name="body" label="내용" limit={COMMENT_LIMIT} multiline autoFocus />
      <SubmitButton form={form} label="저장" />
    </Sheet>
  );
}
