import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import { commentText } from "@/contract/comments";

import { useCreateComment, useDeleteComment, useUpdateComment } from "./useCommentMutations";
import { useIdempotentCreate } from "@/hooks/api/useIdempotentCreate";
import { type Form, useForm } from "@/hooks/ui/useForm";
import { usePushPermission } from "@/hooks/notices/usePushPermission";

/** `secret` and `replyTo` are persisted with the text, so a restart never makes a draft public. */
const commentDraftSchema = commentText.extend({
  secret: z.boolean(),
  replyTo: z
    .object({
      id: z.string(),
      parent_id: z.string().nullable(),
      author_nickname: z.string().nullable(),
      secret: z.boolean(),
    })
    .nullable(),
});
type CommentDraft = z.infer<typeof commentDraftSchema>;

const EMPTY_DRAFT: CommentDraft = { body: "", secret: false, replyTo: null };

export function useCommentForm(
  postId: string,
  onSubmitted: (commentId: string) => void,
): Form<CommentDraft> {
  const draftKey = `comment.new.${postId}`;
  const { requestPermission } = usePushPermission();
  const { submitDraft, clearRetryId } = useIdempotentCreate(draftKey);
  const createMutation = useCreateComment(postId);
  const updateMutation = useUpdateComment();
  const deleteMutation = useDeleteComment(postId, { quiet: true });

  const form: Form<CommentDraft> = useForm({
    initialValues: EMPTY_DRAFT,
    schema: commentDraftSchema,
    draftKey,
    async onSubmit({ body, secret, replyTo }) {
      const threadId = replyTo && (replyTo.parent_id ?? replyTo.id);
      const comment = await submitDraft({
        replyToId: replyTo?.id,
        createItem: (id) =>
          createMutation.mutateAsync({
            params: { id: postId },
            body: { id, body, secret, parent_id: replyTo?.id },
          }),
        async updateItem(saved, firstReplyToId) {
          const params = { id: saved.id };
          const hasSameTarget = saved.parent_id === threadId && firstReplyToId === replyTo?.id;
          if (saved.secret === secret && hasSameTarget)
            return updateMutation.mutateAsync({ params, body: { body } });
          // `secret` and `replyTo` fix who can read the comment, so changing either replaces it.
          await deleteMutation.mutateAsync({ params });
          return null;
        },
      });
      form.resetForm({ values: EMPTY_DRAFT });
      onSubmitted(comment.id);
      requestPermission();
    },
  });

  // Text typed after the field was emptied is a new comment, not a retry.
  const isEmpty = form.values.body === "";
  const handleEmptyDraft = useEffectEvent(clearRetryId);
  useEffect(() => {
    if (isEmpty) handleEmptyDraft();
  }, [isEmpty]);

  return form;
}
