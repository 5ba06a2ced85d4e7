import type { ReactNode } from "react";

import { Icon } from "./Icon";

/** The mark of a radio or checkbox row. */
export function Tick({ isOn }: { isOn: boolean }): ReactNode {
  return <Icon name={isOn ? "checkCircle" : "circle"} size={26} ink={isOn ? "tint" : "muted"} />;
}
