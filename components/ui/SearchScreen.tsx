import type { PropsWithChildren, ReactNode } from "react";

import { ListScreenBody } from "./ListScreenBody";
import { Screen } from "./Screen";
import type { SearchFieldProps } from "./SearchField";

interface SearchScreenProps extends PropsWithChildren, SearchFieldProps {
  title: string;
  /** Icon buttons for the header. */
  actions?: ReactNode;
}

/** A stack screen with a search bar. Its first child must be a list or a `ScrollBody`. */
export function SearchScreen({
  title,
  actions,
  children,
  ...search
}: SearchScreenProps): ReactNode {
  return (
    <Screen title={title} actions={actions}>
      <ListScreenBody search={search}>{children}</ListScreenBody>
    </Screen>
  );
}
