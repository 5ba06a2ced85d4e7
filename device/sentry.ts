import { captureException, type ErrorEvent, init } from "@sentry/react-native";

import type { CrashReporter } from "@/services/device";

/** Where an error's message can hold a user's data: quotes, addresses, links, tokens, non-ASCII. */
const PERSONAL = /".*"|\S+@\S+|\w+:\/\/\S+|[\w-]{32,}|[^\x20-\x7e].*/gs;

function scrub({ user, request, extra, breadcrumbs, message, ...event }: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value?.replace(PERSONAL, "…"),
  }));
  return { ...event, exception: { values } };
}

/** Without a DSN nothing is sent. The SDK says nothing when Sentry can't be reached. */
export function startSentry(dsn: string | undefined): CrashReporter {
  // Breadcrumbs would record request addresses, which hold search text.
  if (dsn) init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrub });
  return { report: (error) => void captureException(error) };
}
