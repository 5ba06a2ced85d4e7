import { Fragment, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { subscribeToDataErasure } from "@/stores/account/account";

/** Remounts `children` when a member's data leaves the phone, so the next user sees none of their state. */
export function MemberScope({ children }: PropsWithChildren): ReactNode {
  const [erasureCount, setErasureCount] = useState(0);
  useEffect(() => subscribeToDataErasure(() => setErasureCount((count) => count + 1)), []);
  return <Fragment key={erasureCount}>{children}</Fragment>;
}
