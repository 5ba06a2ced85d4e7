import type { IconName } from "@/constants/icons";
import type { Hue } from "@/constants/palette";
import type { Box, Point } from "@/contract/geography";

export interface MapPin extends Point {
  id: string;
  /** The pin's name for screen readers. */
  label: string;
  /** What is drawn on the pin: a category's icon or a stop's number. */
  mark: IconName | number;
  hue: Hue;
}

/** A map that fills its parent. Screens embed it through `MapCard`. */
export interface MapProps {
  /** The area to fit into view, at first and whenever its value changes. */
  focus: Box;
  pins: readonly MapPin[];
  /** Gathers crowded pins under a count, which zooms in when pressed. */
  clustered?: boolean;
  /** `pins` omits some places, so that a cluster's count is a lower bound. */
  partial?: boolean;
  /** Joins the pins with a line, in their order. */
  joined?: boolean;
  /** Takes no gestures, so that the page around it scrolls. */
  still?: boolean;
  /** This pin is drawn larger and above the others. */
  selectedId?: string | null;
  /** Shown as a dot. Set it only while location is permitted: iOS would otherwise prompt. */
  userPosition?: Point;
  onPressPin?: (id: string) => void;
  /** Makes the map a picker: gives the point that was tapped, or that a pin was dragged to. */
  onPick?: (point: Point) => void;
  /** Gives the visible area, once the map is ready and after each move. */
  onViewChange?: (view: Box) => void;
}
