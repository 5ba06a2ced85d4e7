import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Hairline } from "./Hairline";
import { Surface } from "./Surface";

/** A few rows in one card. Long lists use GroupedList. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Surface style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Hairline inset />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: "hidden" },
});
