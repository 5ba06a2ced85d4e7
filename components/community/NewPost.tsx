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

export function NewPost({ board }: { board: Board }): ReactNode {
  const { form, isAlreadyPosted } = useNewPostForm(board);
  const isModerator = useIsModerator();
  const isRestored = !isDraftEmpty(form.initialValues) && !isDraftEmpty(form.values);
  return (
    <PostForm form={form} title="글쓰기" submitLabel="등록">
      {(isRestored || isAlreadyPosted) && (
        <DraftBanner
          message={
            isAlreadyPosted
              ? "이 글은 이미 올라갔어요. 다시 등록하면 올라간 글이 수정돼요."
              : "쓰던 글을 불러왔어요."
          }
          onDiscard={() => form.resetForm({ values: createEmptyDraft(board) })}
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
