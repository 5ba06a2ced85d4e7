import { useQueryClient } from "@tanstack/react-query";
import { useNavigation, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { createAnnouncement } from "@/contract/announcements";
import { createPost, deletePost, getPost, type Post, updatePost } from "@/contract/posts";
import { getQueryKey } from "@/services/api/cache";
import { POST_QUERIES } from "@/services/api/queryGroups";
import { isDraftEmpty, type PostDraft, postDraftSchema } from "@/services/community/postDraft";
import { saveDraft } from "@/stores/ui/drafts";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useIdempotentCreate } from "@/hooks/api/useIdempotentCreate";
import { type Form, useForm } from "@/hooks/ui/useForm";
import { usePostMutation } from "./usePostMutation";
import { usePushPermission } from "@/hooks/notices/usePushPermission";

const DRAFT_KEY = "post.new";

interface NewPostForm {
  form: Form<PostDraft>;
  /** The server saved a request that failed on the client, so the next submit edits that post. */
  isAlreadyPosted: boolean;
}

export function useNewPostForm(initialDraft: PostDraft): NewPostForm {
  const router = useRouter();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { requestPermission } = usePushPermission();
  const { submitDraft, getRetryId, clearRetryId } = useIdempotentCreate(DRAFT_KEY);
  const createOptions = {
    quiet: true,
    refreshes: POST_QUERIES,
    onSuccess: (post: Post) =>
      queryClient.setQueryData(getQueryKey(getPost, { params: { id: post.id } }), post),
  };
  const createMutation = useApiMutation(createPost, createOptions);
  const announceMutation = useApiMutation(createAnnouncement, createOptions);
  const updateMutation = usePostMutation(updatePost, { quiet: true });
  const deleteMutation = useApiMutation(deletePost, { quiet: true });

  const form = useForm({
    initialValues: initialDraft,
    schema: postDraftSchema,
    draftKey: DRAFT_KEY,
    async onSubmit(body) {
      const isAnnouncement = "isAnnouncement" in body;
      const { id } = await submitDraft({
        createItem: (id) =>
          isAnnouncement
            ? announceMutation.mutateAsync({ body: { ...body, id } })
            : createMutation.mutateAsync({ body: { ...body, id } }),
        async updateItem(saved) {
          const params = { id: saved.id };
          const isSameKind =
            saved.board === body.board && Boolean(saved.announcement) === isAnnouncement;
          if (isSameKind) return updateMutation.mutateAsync({ params, body });
          // A post cannot change its board or become an announcement, so it is replaced.
          await deleteMutation.mutateAsync({ params });
          return null;
        },
      });
      if (navigation.isFocused()) router.replace({ pathname: "/post/[id]", params: { id } });
      requestPermission();
    },
  });

  // A board selection alone is not persisted, and text typed into an emptied form is not a retry.
  const isEmpty = isDraftEmpty(form.values);
  const handleEmptyDraft = useEffectEvent(clearRetryId);
  useEffect(() => {
    if (!isEmpty) return;
    saveDraft(DRAFT_KEY, null);
    handleEmptyDraft();
  }, [isEmpty, form.values.board]);

  const retryId = isEmpty || form.isSubmitting ? undefined : getRetryId();
  const savedPost = useApiQuery(getPost, { params: { id: retryId ?? "" } }, { enabled: !!retryId });
  return { form, isAlreadyPosted: savedPost.isSuccess && savedPost.data.status !== "deleted" };
}
