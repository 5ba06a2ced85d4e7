import { linkJobPlace } from "@/services/community/jobPlace";
import { createEmptyDraft } from "@/services/community/postDraft";

const SALON = {
  id: "salon",
  name: "헤어 모퉁이",
  address: "西心斎橋1-8-15",
  phone: "06-0000-0001",
};
const MARKET = { id: "market", name: "한국마트", address: "桃谷4-5-15", phone: null };

const salonDraft = linkJobPlace(createEmptyDraft("job"), SALON);

test("linking another place replaces the previous place's details", () => {
  expect(linkJobPlace(salonDraft, MARKET, SALON)).toMatchObject({
    place_id: "market",
    workplace: "한국마트",
    employer_name: "한국마트",
    employer_address: "桃谷4-5-15",
    employer_contact: "",
  });
});

test("linking a place keeps a typed field", () => {
  const draft = { ...salonDraft, employer_contact: "jobs@example.com" };
  expect(linkJobPlace(draft, MARKET, SALON).employer_contact).toBe("jobs@example.com");
});
