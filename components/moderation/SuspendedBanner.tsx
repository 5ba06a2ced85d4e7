import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useSupportAction } from "@/hooks/account/useSupportAction";
import { SUSPENDED_MESSAGE } from "@/services/api/failure";

export function SuspendedBanner(): ReactNode {
  return <Banner tone="danger" message={SUSPENDED_MESSAGE} action={useSupportAction()} />;
}
