import { useNavigation } from "expo-router";
import { type ReactNode, useState } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { Screen } from "@/components/ui/Screen";
import { EmptyState, PendingState } from "@/components/ui/States";
import { type Post, updatePost } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { useForm } from "@/hooks/ui/useForm";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { usePost } from "@/hooks/community/usePost";
import { usePostMutation } from "@/hooks/community/usePostMutation";
import { createDraftFromPost, postDraftSchema } from "@/services/community/postDraft";
import { readDraft } from "@/stores/ui/drafts";

import { DraftBanner } from "./DraftBanner";
import { PostForm } from "./PostForm";

const TITLE = "글 수정";

function EditForm({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const updateMutation = usePostMutation(updatePost, { quiet: true });
  const draftKey = `post.${post.id}`;
  const [isRestored, setIsRestored] = useState(() => !!readDraft(draftKey));
  const form = useForm({
    initialValues: createDraftFromPost(post),
    schema: postDraftSchema,
    draftKey,
    async onSubmit(body) {
      await updateMutation.mutateAsync({ params: { id: post.id }, body });
      if (navigation.isFocused()) goBack();
    },
  });

  function discardDraft(): void {
    form.resetForm({ values: createDraftFromPost(post) });
    setIsRestored(false);
  }

  return (
    <PostForm form={form} title={TITLE} submitLabel="저장">
      {isRestored && <DraftBanner message="고치던 내용을 불러왔어요." onDiscard={discardDraft} />}
    </PostForm>
  );
}

export function PostEditor({ id }: { id: string }): ReactNode {
  const query = usePost(id);
  const memberId = useAccount()?.id;
  const post = query.isPlaceholderData ? undefined : query.data;
  if (post && post.author_id === memberId) return <EditForm post={post} />;
  return (
    <Screen title={TITLE}>
      <MembersOnly reason="로그인하면 내가 쓴 글을 고칠 수 있어요">
        {post ? (
          <EmptyState icon="lock" title="수정할 수 없어요" message="내가 쓴 글만 고칠 수 있어요" />
        ) : (
          <PendingState query={query} />
        )}
      </MembersOnly>
    </Screen>
  );
}
