import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/RowGroup";
import { Segments } from "@/components/ui/Segments";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { BOARD_LABELS } from "@/constants/boards";
import type { Board } from "@/contract/posts";
import { useNewPostForm } from "@/hooks/community/useNewPostForm";
import { useIsModerator } from "@/hooks/moderation/useIsModerator";
import { createEmptyDraft, isDraftEmpty } from "@/services/community/postDraft";

import { DraftBanner } from "@/components/ui/DraftBanner";
import { PostForm } from "./PostForm";

interface NewPostProps {
  board: Board;
  /** A stored draft takes precedence, until it is discarded. */
  initialTitle: string;
}

export function NewPost({ board, initialTitle }: NewPostProps): ReactNode {
  const initialDraft = { ...createEmptyDraft(board), title: initialTitle };
  const { form, isAlreadyPosted } = useNewPostForm(initialDraft);
  const isModerator = useIsModerator();
  const { title } = form.initialValues;
  const restoredDraft = { ...form.initialValues, title: title === initialTitle ? "" : title };
  const isRestored = !isDraftEmpty(restoredDraft) && !isDraftEmpty(form.values);
  return (
    <PostForm
      form={form}
      title="글쓰기"
      submitLabel="등록"
      showsSuggestions={form.values.board === "qa" && !form.values.isAnnouncement}
    >
      {(isRestored || isAlreadyPosted) && (
        <DraftBanner
          message={
            isAlreadyPosted
              ? "이 글은 이미 올라갔어요. 다시 등록하면 올라간 글이 수정돼요."
              : "쓰던 글을 불러왔어요."
          }
          onDiscard={() => form.resetForm({ values: initialDraft })}
        />
      )}
      <Segments
        labels={BOARD_LABELS}
        value={form.values.board}
        onChange={(selectedBoard) => void form.setFieldValue("board", selectedBoard)}
      />
      {(isModerator || form.values.isAnnouncement) && (
        <RowGroup>
          <SwitchRow
            title="공지로 올리기"
            detail="이 게시판의 맨 위에 고정돼요"
            isOn={form.values.isAnnouncement}
            onChange={(isOn) => void form.setFieldValue("isAnnouncement", isOn)}
          />
        </RowGroup>
      )}
    </PostForm>
  );
}
