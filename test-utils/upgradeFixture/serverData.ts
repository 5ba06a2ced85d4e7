import { randomUUID } from "node:crypto";

import { deleteAccount, requestCode } from "@/contract/account";
import { blockMember } from "@/contract/blocks";
import { listChats } from "@/contract/chats";
import { updatePlace } from "@/contract/places";
import { createHours, MON_TO_FRI } from "@/content/places/hours";
import { markHelpful } from "@/contract/comments";
import { attendMeetup } from "@/contract/meetups";
import { DAY_MS, MINUTE_MS } from "@/contract/japanTime";
import { submitSearch } from "@/contract/popularTerms";
import { selectAnswer } from "@/contract/posts";
import { setPushPreference } from "@/contract/push";
import { shareSampleTrip } from "@/dev/sample/trips";
import { savePost } from "@/contract/savedPosts";
import { importAddressRecords } from "@/server/features/addresses/importer";
import { chatPresences } from "@/server/features/chat/tables";
import { openChat, submitMessage } from "@/test-utils/chat";
import { submitComment, submitPost, submitSale } from "@/test-utils/community";
import { createTarget, submitReport } from "@/test-utils/moderation";
import { createSubscriber } from "@/test-utils/notices";
import { uploadTestPhoto } from "@/test-utils/photos";
import { submitPendingPlace } from "@/test-utils/places";
import type { TestServer } from "@/test-utils/server";
import { importGsiCsv, SITE_CSV } from "@/test-utils/shelters";
import { submitCorrectAttempts } from "@/test-utils/study";

const MEMBER_PATHS = [
  "/me",
  "/me/posts",
  "/me/saved-posts",
  "/me/meetups",
  "/me/places",
  "/me/push-preferences",
  "/posts",
  "/posts?q=냉장고",
  "/places?q=치과",
  "/popular-terms",
  "/shelters",
  "/geocode?address=大阪市中央区難波3丁目",
  "/keywords",
  "/notices",
  "/blocks",
  "/chats",
  "/plans",
  "/ticks",
  "/records",
  "/study",
  "/ranking",
  "/ranking/previous",
  "/rate",
  "/weather",
];

/** Creates a post on each board, with comments and a chat. Returns the paths that read them. */
async function createPosts(member, neighbor): Promise<string[]> {
  const question = await submitPost(member, {
    title: "転入届는 어디에 내나요?",
    body: "난바로 이사했어요 🏠\n'구약소'에 가면 되나요?",
  });
  const answer = await submitComment(neighbor, question, { body: "14일 안에 구청에 내면 돼요." });
  await member.call(selectAnswer, { params: { id: question.id }, body: { comment_id: answer.id } });
  const sale = await submitSale(neighbor, {
    title: "냉장고 팝니다",
    ward_id: "naniwa",
    photo_urls: [await uploadTestPhoto(neighbor)],
  });
  const offer = await submitComment(member, sale, { body: "토요일에 갈게요.", secret: true });
  await submitComment(neighbor, sale, { body: "좋아요!", parent_id: offer.id });
  const chat = await openChat(member, sale);
  await submitMessage(member, chat, { body: "아직 있나요?" });
  const job = await submitPost(neighbor, {
    board: "job",
    title: "주말 홀 직원 구해요",
    wage_text: "시급 1,200엔",
    employer_name: "난바식당",
  });
  const meetup = await submitPost(neighbor, {
    board: "meetup",
    title: "같이 꽃놀이 가요",
    meet_at: "2025-04-12T14:00:00+09:00",
    meet_place: "오사카성 공원",
    capacity: 6,
  });
  await member.call(markHelpful, { params: { id: answer.id } });
  await member.call(savePost, { params: { id: sale.id } });
  await member.call(attendMeetup, { params: { id: meetup.id } });
  const postPaths = [question, sale, job, meetup].flatMap(({ id }) => [
    `/posts/${id}`,
    `/posts/${id}/comments`,
  ]);
  return [...postPaths, `/chats/${chat.id}/messages`];
}

/**
 * Fills the tables that the phone's sync does not. Returns the member who owns the phone, and the
 * GET requests that read the data back.
 */
export async function createServerData(server: TestServer) {
  const member = await createSubscriber(server, "냉장고", "자전거");
  const neighbor = await server.newMember({ nickname: "난바주민" });
  const moderator = await server.newMember({ nickname: "동네지킴이", moderator: true });
  const deletedMember = await server.newMember();
  await submitPost(deletedMember, { title: "귀국 전에 연금은 어떻게 하나요?" });
  await member.call(blockMember, { params: { id: deletedMember.id } });
  await deletedMember.call(deleteAccount);
  await member.call(blockMember, { params: { id: (await server.newMember()).id } });
  await member.call(setPushPreference, { params: { id: "price_drops" }, body: { enabled: false } });
  await server.guest.call(requestCode, { body: { email: "mina@example.com" } });

  const { shareToken } = await shareSampleTrip(neighbor, "2025-05-03");

  const town = { city: "大阪市中央区", town: "難波三丁目", lat: 34.666, lng: 135.501 };
  await importAddressRecords(server.db, [town]);
  await importGsiCsv(server, SITE_CSV);
  const place = await createTarget("place", neighbor, moderator);
  await submitReport(member, place, "문을 닫았어요");
  await createTarget("tip", member, moderator);
  await neighbor.call(updatePlace, {
    params: { id: place.target_id },
    body: {
      opening_hours: createHours([MON_TO_FRI, "09:00-18:00"]),
      prices: [{ name: "스케일링", yen: 3300 }],
    },
  });
  await submitPendingPlace(member, { name: "난바 한의원" });
  await server.guest.call(submitSearch, { body: { term: "치과" } });

  const postPaths = await createPosts(member, neighbor);
  await server.runScheduled("rank_terms");
  const nowMs = server.clock.now().getTime();
  await submitCorrectAttempts(neighbor, 3, {
    answered_at: new Date(nowMs - 7 * DAY_MS).toISOString(),
  });
  await server.runScheduled("close_ranking");
  await server.db.insert(chatPresences).values({
    connection_id: randomUUID(),
    chat_id: (await member.call(listChats)).items[0].id,
    user_id: member.id,
    expires_at: new Date(nowMs + 5 * MINUTE_MS),
  });
  // No job runs after this, which leaves a fan-out and a push in their queues.
  await submitSale(neighbor, { title: "자전거 팝니다" });
  await submitComment(neighbor, await submitPost(member));

  const memberPaths = [
    ...MEMBER_PATHS,
    ...postPaths,
    `/places/${place.target_id}`,
    `/shared-plans/${shareToken}`,
  ];
  const requests = [
    ...memberPaths.map((path) => ({ path, token: member.token })),
    { path: "/moderation/reports", token: moderator.token },
  ];
  return { member, requests };
}
