import type { PropsWithChildren, ReactNode } from "react";

import { ListScreenBody } from "./ListScreenBody";
import { Screen } from "./Screen";
import type { SearchFieldProps } from "./SearchField";

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** Icon buttons for the header. */
  actions?: ReactNode;
  search?: SearchFieldProps;
}

/** A tab's first screen, under a large title. Its first child must be a list or a `ScrollBody`. */
export function TabScreen({ title, actions, search, children }: TabScreenProps): ReactNode {
  return (
    <Screen title={title} actions={actions}>
      <ListScreenBody search={search}>{children}</ListScreenBody>
    </Screen>
  );
}
