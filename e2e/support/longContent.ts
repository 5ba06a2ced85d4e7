import { randomUUID } from "node:crypto";

import { addKeyword } from "@/contract/keywords";
import { changePlans } from "@/contract/plans";
import { openChat, submitMessage } from "@/test-utils/chat";
import { shareSampleTrip } from "@/dev/sample/trips";
import { submitComment, submitPost, submitSale } from "@/test-utils/community";
import { submitReport } from "@/test-utils/moderation";
import { uploadTestPhoto } from "@/test-utils/photos";
import { createVerifiedPlace } from "@/test-utils/places";
import type { TestServer } from "@/test-utils/server";

/** Text without spaces, which is the hardest to wrap. */
function createText(length: number, seed = "냉장고"): string {
  return "".padEnd(length, seed);
}

/** Creates a moderator whose nickname, posts, place, plan and notices all have maximum lengths. */
export async function seedLongContent(server: TestServer) {
  const member = await server.newMember({ nickname: createText(16, "닭"), moderator: true });
  const otherMember = await server.newMember({ nickname: createText(16, "W") });
  const postText = { title: createText(80), body: createText(5000) };

  await member.call(addKeyword, { body: { keyword: createText(20) } });
  const question = await submitPost(otherMember, postText);
  await submitReport(member, { target_type: "post", target_id: question.id }, createText(200));

  const photoUrls = [await uploadTestPhoto(member)];
  const sale = await submitSale(member, {
    ...postText,
    price_yen: 10_000_000,
    photo_urls: photoUrls,
  });
  await submitComment(otherMember, sale, { body: createText(2000), secret: true });
  const chat = await openChat(otherMember, sale);
  await submitMessage(otherMember, chat, { body: createText(1000) });

  const placeText = { name: createText(60), address: createText(200), hours_text: createText(200) };
  const place = await createVerifiedPlace(server, { ...placeText, korean_spoken: true }, member);

  const planId = randomUUID();
  const stopText = { name: createText(80), time: "09:00", memo: createText(500) };
  const stops = [{ id: randomUUID(), lat: place.lat, lng: place.lng, ...stopText }];
  const plan = { title: createText(80), date: "2027-12-25", stops };
  const change = { id: planId, revision: 0, edit: { id: randomUUID(), count: 1 }, plan };
  await member.call(changePlans, { body: { changes: [change] } });
  const trip = await shareSampleTrip(member, "2027-12-24", { include_costs: true });

  return {
    member,
    params: {
      chatId: chat.id,
      memberId: sale.author_id,
      postId: sale.id,
      placeId: place.id,
      planId,
      ...trip,
      photoUrls,
    },
  };
}
