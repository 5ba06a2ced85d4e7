import { applyContactOverrides } from "@/content/contactOverrides";
import { MAIN_CONTACTS } from "@/content/emergency";

test.each(["police", "fire_ambulance", "unknown_id"])("an override for %s is ignored", (id) => {
  expect(applyContactOverrides(MAIN_CONTACTS, [{ id, number: "112" }])).toEqual(MAIN_CONTACTS);
});
