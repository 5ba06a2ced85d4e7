import type { Context } from "@/server/context";
import { NON_API_ROUTE_OPTIONS } from "@/server/infrastructure/http/openApi";

import { registerDeletionForms } from "./deletionForms";
import { createPageSender, STYLESHEET } from "./templates";

/** All pages are one path segment deep, so their relative links work under any URL prefix. */
export async function registerPageRoutes(context: Context): Promise<void> {
  const { app, supportEmail } = context;
  const sendPage = createPageSender(supportEmail);

  app.get("/pages.css", NON_API_ROUTE_OPTIONS, (_request, reply) =>
    reply.type("text/css; charset=utf-8").send(STYLESHEET),
  );
  app.get("/terms", NON_API_ROUTE_OPTIONS, (_request, reply) => sendPage(reply, "terms"));
  app.get("/privacy", NON_API_ROUTE_OPTIONS, (_request, reply) => sendPage(reply, "privacy"));
  // A browser that restores a tab requests the form's target with GET.
  for (const url of ["/delete-account", "/confirm-deletion"])
    app.get(url, NON_API_ROUTE_OPTIONS, (_request, reply) => sendPage(reply, "deletionEmail"));

  // An encapsulated scope keeps the form parser off the JSON routes.
  await app.register((scope) => registerDeletionForms({ ...context, app: scope }, sendPage));
}
