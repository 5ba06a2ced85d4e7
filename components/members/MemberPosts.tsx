import { type ReactNode, useState } from "react";

import { PostRow } from "@/components/community/PostRow";
import { PagedList } from "@/components/ui/PagedList";
import { Segments } from "@/components/ui/Segments";
import { EmptyState } from "@/components/ui/States";
import { listMemberPosts, type MemberList, type MemberProfile } from "@/contract/members";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useUnblockMember } from "@/hooks/reports/useUnblockMember";

import { MemberCard } from "./MemberCard";

const LIST_LABELS: Record<MemberList, string> = {
  posts: "전체 글",
  on_sale: "판매 중",
  selected_answers: "채택 답변",
};

const EMPTY_STATES = {
  posts: {
    icon: "document",
    title: "아직 쓴 글이 없어요",
    message: "커뮤니티에 올린 글이 여기에 모여요",
  },
  on_sale: {
    icon: "tag",
    title: "판매 중인 물건이 없어요",
    message: "거래가 끝난 물건은 전체 글에 있어요",
  },
  selected_answers: {
    icon: "checkCircle",
    title: "아직 채택된 답변이 없어요",
    message: "답변이 채택된 질문이 여기에 모여요",
  },
} as const;

export function MemberPosts({ member }: { member: MemberProfile }): ReactNode {
  const [list, setList] = useState<MemberList>("posts");
  const params = { id: member.id };
  const pages = useApiPages(listMemberPosts, { params, query: { list } }, { staleTime: 0 });
  const unblockMutation = useUnblockMember();
  return (
    <PagedList
      pages={pages}
      header={
        <>
          <MemberCard member={member} />
          {!member.blocked && <Segments labels={LIST_LABELS} value={list} onChange={setList} />}
        </>
      }
      empty={
        member.blocked ? (
          <EmptyState
            icon="block"
            title="차단한 회원이에요"
            message="차단을 풀면 이 회원의 글을 다시 볼 수 있어요"
            action={{ label: "차단 해제", onPress: () => unblockMutation.mutate({ params }) }}
          />
        ) : (
          <EmptyState {...EMPTY_STATES[list]} />
        )
      }
      renderRow={(post) => <PostRow post={post} showsBoard={list === "posts"} />}
    />
  );
}
