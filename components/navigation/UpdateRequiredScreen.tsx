import type { ReactNode } from "react";

import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { UpdateRequiredState } from "@/components/ui/States";

/** Replaces a form that an outdated app could not submit. */
export function UpdateRequiredScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <ScrollBody>
        <UpdateRequiredState />
      </ScrollBody>
    </Screen>
  );
}
