import { listChats } from "@/contract/chats";
import { listPlaces } from "@/contract/places";
import { listPosts } from "@/contract/posts";
import { loadSampleData } from "@/dev/sample/load";
import { SAMPLE_MEMBERS } from "@/dev/sample/members";
import { shareSampleTrip } from "@/dev/sample/trips";
import { startTestServer } from "@/test-utils/server";

/** Serves the sample data until the parent process disconnects. */
async function serveSampleData() {
  const server = await startTestServer();
  process.once("disconnect", server.close);
  await loadSampleData(server.databaseUrl, { photoDirectory: server.photoDirectory });
  // A moderator with posts, places and notices of her own can open every screen.
  const { token, ...account } = await server.newMember({
    email: SAMPLE_MEMBERS.mina.email,
    moderator: true,
  });
  const posts = await server.guest.call(listPosts, { query: { board: "trade" } });
  const places = await server.guest.call(listPlaces, { query: {} });
  const post = posts.items.find((item) => item.photo_urls.length > 0 && item.comment_count > 0);
  const place = places.items.find((item) => item.photo_url);
  const [chat] = (await account.call(listChats, { query: {} })).items;
  const { shareToken } = await shareSampleTrip(await server.newMember(), "2027-03-05", {
    include_costs: true,
  });
  process.send({
    url: await server.app.listen({ host: "127.0.0.1", port: 0 }),
    token,
    account,
    routeParams: {
      memberId: post.author_id,
      chatId: chat.id,
      shareToken,
      postId: post.id,
      placeId: place.id,
      photoUrls: post.photo_urls,
    },
  });
}

void serveSampleData();
