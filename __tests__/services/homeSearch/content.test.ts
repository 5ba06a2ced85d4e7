import { KEYWORDS_BY_HREF } from "@/content/glossary/keywords/keywords";
import { NEEDS } from "@/content/glossary/needs";
import { BROAD_TOPICS_BY_HREF, RELATED_TOPICS_BY_HREF } from "@/content/glossary/relatedTopics";
import { WORDS } from "@/content/learning/words";
import { hangulOf } from "@/services/learn/hangul";
import { BUNDLED_ITEMS } from "@/services/search/bundledSearch";
import { listHrefs } from "@/test-utils/homeSearch";
import { SCREEN_ROUTES } from "@/test-utils/screenRoutes";

const ALL_HREFS = BUNDLED_ITEMS.map(({ href }) => href);

test("every word is found by its printed Hangul reading", () => {
  const missedWords = WORDS.filter(
    ({ id, spoken }) => !listHrefs(hangulOf(spoken)).includes(`/word/${id}`),
  );
  expect(missedWords.map(({ spoken }) => hangulOf(spoken))).toEqual([]);
});

test("every keyword list belongs to an item", () => {
  expect(Object.keys(KEYWORDS_BY_HREF).filter((href) => !ALL_HREFS.includes(href))).toEqual([]);
});

test("every page of a need is an item", () => {
  const needHrefs = NEEDS.flatMap(([, ...hrefs]) => hrefs);
  expect(needHrefs.filter((href) => !ALL_HREFS.includes(href))).toEqual([]);
});

test("only the screens that belong to another flow are left out", () => {
  const pathnames = ALL_HREFS.map((href) => href.split("?")[0]);
  const unlistedRoutes = SCREEN_ROUTES.filter(
    (route) => !route.includes("[") && !pathnames.includes(route),
  );
  expect(unlistedRoutes).toEqual([
    "/",
    "/kana-practice",
    "/my/moderation",
    "/my/study",
    "/photos",
    "/register-place",
    "/search",
    "/sentence-practice",
    "/sign-in",
  ]);
});

test("every list of topics belongs to an item", () => {
  const hrefs = Object.keys({ ...RELATED_TOPICS_BY_HREF, ...BROAD_TOPICS_BY_HREF });
  expect(hrefs.filter((href) => !ALL_HREFS.includes(href))).toEqual([]);
});
