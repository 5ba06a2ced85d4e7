import Mustache from "mustache";
import type { z } from "zod";

import type { Context } from "@/server/context";
import { NON_API_ROUTE_OPTIONS } from "@/server/infrastructure/http/openApi";

import { readPageFile } from "./files";

const LAYOUT = readPageFile("share-layout.html");
const NOT_FOUND_TEMPLATE = readPageFile("share-not-found.html");
const NOT_FOUND_PAGE = {
  title: "볼 수 없는 링크예요",
  description: "공유가 끝났거나 삭제된 내용이에요",
  appPath: "",
};

interface SharePage {
  title: string;
  /** The subtitle of the page and of its link preview. */
  description: string;
  /** The link preview's image, as a path under `publicUrl` with a leading slash. */
  imagePath?: string;
  /** The screen that the page's button opens, without a leading slash: "post/ID". */
  appPath: string;
  /** Values for the template. Mustache HTML-escapes each of them. */
  values?: object;
}

interface SharePageDefinition<Params> {
  /** Three segments deep, which the layout's relative links rely on. */
  url: `/share/${string}/:${string}`;
  params: z.ZodType<Params>;
  /** A file in pages/. */
  templateFile: string;
  /** Resolves to undefined for content that a guest may not read. */
  loadPage(params: Params, clientIp: string): Promise<SharePage | undefined>;
}

/** Serves a page in the share layout. Invalid params, no content or no `publicUrl` give a 404 page. */
export function registerSharePage<Params>(
  { app, publicUrl, storeUrls }: Context,
  { url, params, templateFile, loadPage }: SharePageDefinition<Params>,
): void {
  const template = readPageFile(templateFile);
  app.get(url, NON_API_ROUTE_OPTIONS, async (request, reply) => {
    const parsed = params.safeParse(request.params);
    const page = publicUrl && parsed.success ? await loadPage(parsed.data, request.ip) : undefined;
    const [pagePath] = request.url.split("?");
    const view = { ...page?.values, ...(page ?? NOT_FOUND_PAGE), publicUrl, pagePath, storeUrls };
    return reply
      .status(page ? 200 : 404)
      .header("x-robots-tag", "noindex")
      .type("text/html; charset=utf-8")
      .send(Mustache.render(LAYOUT, view, { content: page ? template : NOT_FOUND_TEMPLATE }));
  });
}
