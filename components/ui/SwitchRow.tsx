import type { ReactNode } from "react";

import { Row } from "./Row";
import { Toggle } from "./Toggle";

interface SwitchRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ title, detail, isOn, onChange }: SwitchRowProps): ReactNode {
  const toggle = <Toggle label={title} isOn={isOn} onChange={onChange} />;
  return <Row title={title} detail={detail} trailing={toggle} />;
}
