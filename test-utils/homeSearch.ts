import { searchBundledContent } from "@/services/search/bundledSearch";

export const listMatches = (query) => searchBundledContent(query).flatMap(({ matches }) => matches);
export const listHrefs = (query) => listMatches(query).map(({ item }) => decodeURI(item.href));
