import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import {
  CommentedPosts,
  MyMeetups,
  OwnPosts,
  SavedPosts,
} from "@/components/community/MyPostLists";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";

const SEGMENT_LABELS = { own: "쓴 글", commented: "댓글", saved: "저장", meetups: "모임" };
type ListName = keyof typeof SEGMENT_LABELS;

const LISTS = {
  own: { title: "내가 쓴 글", List: OwnPosts },
  commented: { title: "댓글 단 글", List: CommentedPosts },
  saved: { title: "저장한 글", List: SavedPosts },
  meetups: { title: "내 모임", List: MyMeetups },
};

export default function MyPostsScreen(): ReactNode {
  const params = useLocalSearchParams();
  const [listName, setListName] = useState<ListName>(params.list === "saved" ? "saved" : "own");
  const { title, List } = LISTS[listName];
  return (
    <Screen title={title}>
      <MembersOnly reason="로그인하면 내가 쓴 글을 모아 볼 수 있어요">
        <List
          header={
            <Segments<ListName> labels={SEGMENT_LABELS} value={listName} onChange={setListName} />
          }
        />
      </MembersOnly>
    </Screen>
  );
}
