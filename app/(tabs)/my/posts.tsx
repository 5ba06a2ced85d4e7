import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { CollectedPosts, MyMeetups, OwnPosts } from "@/components/community/MyPostLists";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";

const SEGMENT_LABELS = { own: "쓴 글", commented: "댓글", saved: "저장", meetups: "모임" };
type ListName = keyof typeof SEGMENT_LABELS;

const TITLES: Record<ListName, string> = {
  own: "내가 쓴 글",
  commented: "댓글 단 글",
  saved: "저장한 글",
  meetups: "내 모임",
};

export default function MyPostsScreen(): ReactNode {
  const params = useLocalSearchParams();
  const [listName, setListName] = useState<ListName>(params.list === "saved" ? "saved" : "own");

  function renderList(): ReactNode {
    const header = (
      <Segments<ListName> labels={SEGMENT_LABELS} value={listName} onChange={setListName} />
    );
    if (listName === "own") return <OwnPosts header={header} />;
    if (listName === "meetups") return <MyMeetups header={header} />;
    return <CollectedPosts key={listName} name={listName} header={header} />;
  }

  return (
    <Screen title={TITLES[listName]}>
      <MembersOnly reason="로그인하면 내가 쓴 글을 모아 볼 수 있어요">{renderList()}</MembersOnly>
    </Screen>
  );
}
