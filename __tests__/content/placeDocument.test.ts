import { getExactTerms } from "@/content/glossary/exactTerms";
import { foldDocument, hasAllTerms } from "@/content/glossary/searchDocument";
import { getPlaceDocument } from "@/content/places/placeDocument";
import { UMEDA_STATION } from "@/test-utils/places";

test.each(["안과", "眼科"])("a hospital's document has its department %s", (query) => {
  const hospital = { ...UMEDA_STATION, category: "hospital", departments: ["ophthalmology"] };
  expect(hasAllTerms(foldDocument(getPlaceDocument(hospital)), getExactTerms(query))).toBe(true);
});
