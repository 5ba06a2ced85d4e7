import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import { commentText } from "@/contract/comments";

import { useCreateComment, useDeleteComment } from "./useCommentMutations";
import { useIdempotentCreate } from "@/hooks/api/useIdempotentCreate";
import { type Form, useForm } from "@/hooks/ui/useForm";
import { usePushPermission } from "@/hooks/notices/usePushPermission";

/** `secret` and `replyTo` are persisted with the text, so a restart never makes a draft public. */
const commentDraftSchema = commentText.extend({
  secret: z.boolean(),
  replyTo: z
    .object({
      id: z.string(),
      author_nickname: z.string().nullable(),
      addressee_nickname: z.string().nullish(),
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
  const deleteMutation = useDeleteComment(postId, { quiet: true });

  const form: Form<CommentDraft> = useForm({
    initialValues: EMPTY_DRAFT,
    schema: commentDraftSchema,
    draftKey,
    async onSubmit({ body, secret, replyTo }) {
      const comment = await submitDraft({
        fingerprint: JSON.stringify([body, replyTo?.id]),
        createItem: (id) =>
          createMutation.mutateAsync({
            params: { id: postId },
            body: { id, body, secret, parent_id: replyTo?.id },
          }),
        async updateItem(saved) {
          if (saved.secret === secret) return saved;
          // `secret` is immutable, and text that is now secret must not stay public.
          await deleteMutation.mutateAsync({ params: { id: saved.id } });
          return null;
        },
      });
      // The next line of a secret conversation goes to the same readers.
      form.resetForm({ values: secret ? { body: "", secret, replyTo } : EMPTY_DRAFT });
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
