import { useNavigation } from "expo-router";
import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { RestoredEditBanner } from "@/components/ui/DraftBanner";
import { Screen } from "@/components/ui/Screen";
import { EmptyState, PendingState } from "@/components/ui/States";
import { listMyMeetups } from "@/contract/meetups";
import { type Post, updatePost } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { useEditForm } from "@/hooks/ui/useEditForm";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { usePost } from "@/hooks/community/usePost";
import { usePostMutation } from "@/hooks/community/usePostMutation";
import { createDraftFromPost, postDraftSchema } from "@/services/community/postDraft";

import { PostForm } from "./PostForm";

const TITLE = "글 수정";

function EditForm({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const updateMutation = usePostMutation(updatePost, { quiet: true, refreshes: [listMyMeetups] });
  const { form, discardDraft } = useEditForm({
    initialValues: createDraftFromPost(post),
    schema: postDraftSchema,
    draftKey: `post.${post.id}`,
    async onSubmit(changes) {
      await updateMutation.mutateAsync({ params: { id: post.id }, body: changes });
      if (navigation.isFocused()) goBack();
    },
  });

  return (
    <PostForm form={form} title={TITLE} submitLabel="저장">
      <RestoredEditBanner onDiscard={discardDraft} />
    </PostForm>
  );
}

export function PostEditor({ id }: { id: string }): ReactNode {
  const query = usePost(id);
  const memberId = useAccount()?.id;
  const post = query.isFetchedAfterMount && !query.isPlaceholderData ? query.data : undefined;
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
