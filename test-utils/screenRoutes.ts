import { readdirSync } from "node:fs";

/** The pathname pattern of every screen file in `directory`: "(tabs)/my/index.tsx" gives "/my". */
function listRoutes(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !/_layout|\+not-found/.test(file))
    .map((file) => "/" + file.replace(/\(\w+\)\//g, "").replace(/(\/?index)?\.tsx$/, ""))
    .sort();
}

export const SCREEN_ROUTES = listRoutes("app");
export const TAB_STACK_ROUTES = listRoutes("app/(tabs)");
export const TAB_ROUTES = ["/", "/places", "/community", "/learn", "/my"];

/** Matches the not-found and error states. */
export const FAILURE_TEXT = /없는 화면이에요|찾을 수 없어요|불러오지 못했어요|다시 시도/;

interface RouteParams {
  memberId: string;
  chatId: string;
  postId: string;
  placeId: string;
  planId: string;
  tripId: string;
  shareToken: string;
  photoUrls: string[];
}

/** Fills in the parameters of `route`. A dynamic route without an entry fails the route tests. */
export function buildScreenUrl(route: string, params: RouteParams): string {
  const urls = {
    "/chat/[id]": `/chat/${params.chatId}`,
    "/disaster/guide/[id]": "/disaster/guide/earthquake",
    "/expenses/[id]": `/expenses/${params.tripId}`,
    "/festivals/[id]": "/festivals/toka-ebisu",
    "/guides/[id]": "/guides/lost-passport",
    "/guides/places/[kind]": "/guides/places/police",
    "/itineraries/[id]": "/itineraries/dotonbori",
    "/learn/conversation/[situation]": "/learn/conversation/hospital",
    "/member/[id]": `/member/${params.memberId}`,
    "/photos": `/photos?urls=${params.photoUrls.join()}`,
    "/place/[id]": `/place/${params.placeId}`,
    "/plan/[id]": `/plan/${params.planId}`,
    "/post/[id]": `/post/${params.postId}`,
    "/public-places/[id]": "/public-places/after-hours-chuo",
    "/search/[kind]": "/search/post?q=냉장고",
    "/share/plans/[token]": `/share/plans/${params.shareToken}`,
    "/show/[clip]": "/show/sentence_012",
    "/sights/[id]": "/sights/usj",
    "/stations/[id]": "/stations/namba",
    "/step/[id]": "/step/moving-in",
    "/trip/[id]": `/trip/${params.tripId}`,
    "/waste/[id]": "/waste/876",
    "/word/[id]": "/word/139",
  };
  return urls[route] ?? route;
}
