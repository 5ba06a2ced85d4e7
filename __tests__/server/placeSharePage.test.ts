import { createHours } from "@/content/places/hours";
import { updatePlace } from "@/contract/places";
import { createVerifiedPlace, submitPendingPlace } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer({ publicUrl: "https://maido.example" });
const fetchPage = (id, caller = server.guest) => caller.inject({ url: `/share/places/${id}` });

test("a listing's page shows its opening hours", async () => {
  const opening_hours = createHours([["mon"], "10:00-19:00"]);
  const { id } = await createVerifiedPlace(server, { opening_hours });
  expect((await fetchPage(id)).body).toContain("월 10:00–19:00");
});

test("a listing's text is escaped in the link preview", async () => {
  const { id } = await createVerifiedPlace(server, { name: '"치과" <b>' });
  expect((await fetchPage(id)).body).toContain(
    'property="og:title" content="&quot;치과&quot; &lt;b&gt;"',
  );
});

test("an unapproved edit is not shown", async () => {
  const owner = await server.newMember();
  const { id, name } = await createVerifiedPlace(server, {}, owner);
  await owner.call(updatePlace, { params: { id }, body: { name: "새 이름" } });
  expect((await fetchPage(id, owner)).body).toContain(`<h1>${name}</h1>`);
});

test("a pending place is not found, even by its owner", async () => {
  const owner = await server.newMember();
  const { id } = await submitPendingPlace(owner);
  expect((await fetchPage(id, owner)).statusCode).toBe(404);
});

test("a public place has a page", async () => {
  expect((await fetchPage("after-hours-chuo")).body).toContain("中央急病診療所");
});

test("an unknown id is not found", async () => {
  expect((await fetchPage("unknown")).statusCode).toBe(404);
});
