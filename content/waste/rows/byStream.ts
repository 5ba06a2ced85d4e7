import type { WasteStreamId } from "@/content/waste/streams";

import { BULKY_APPLIANCES_ROWS } from "./bulkyAppliances";
import { BULKY_FURNITURE_ROWS } from "./bulkyFurniture";
import { BULKY_LEISURE_ROWS } from "./bulkyLeisure";
import { CANS_BOTTLES_ROWS } from "./cansBottles";
import { COMPUTERS_ROWS } from "./computers";
import { COURIER_ROWS } from "./courier";
import { DROP_OFF_ROWS } from "./dropOff";
import { NOT_COLLECTED_ROWS } from "./notCollected";
import { PAPER_CLOTHES_ROWS } from "./paperClothes";
import { PLASTIC_GOODS_ROWS } from "./plasticGoods";
import { PLASTIC_PACKAGING_ROWS } from "./plasticPackaging";
import { RECHARGEABLE_ROWS } from "./rechargeable";
import { REGULAR_GARDEN_ROWS } from "./regularGarden";
import { REGULAR_HOBBIES_ROWS } from "./regularHobbies";
import { REGULAR_HOUSEHOLD_ROWS } from "./regularHousehold";
import { REGULAR_KITCHEN_ROWS } from "./regularKitchen";
import { REGULAR_PERSONAL_ROWS } from "./regularPersonal";
import { SMALL_ELECTRONICS_ROWS } from "./smallElectronics";
import type { WasteRow } from "./types";

/** Adapted from Osaka City's 品目別収集区分一覧表 (CC BY 4.0). */
export const ROWS_BY_STREAM: Record<WasteStreamId, readonly WasteRow[]> = {
  regular: [
    ...REGULAR_KITCHEN_ROWS,
    ...REGULAR_PERSONAL_ROWS,
    ...REGULAR_HOUSEHOLD_ROWS,
    ...REGULAR_HOBBIES_ROWS,
    ...REGULAR_GARDEN_ROWS,
  ],
  cans_bottles: CANS_BOTTLES_ROWS,
  plastic: [...PLASTIC_PACKAGING_ROWS, ...PLASTIC_GOODS_ROWS],
  paper_clothes: PAPER_CLOTHES_ROWS,
  bulky: [...BULKY_FURNITURE_ROWS, ...BULKY_APPLIANCES_ROWS, ...BULKY_LEISURE_ROWS],
  small_electronics: SMALL_ELECTRONICS_ROWS,
  courier: COURIER_ROWS,
  rechargeable: RECHARGEABLE_ROWS,
  drop_off: DROP_OFF_ROWS,
  computers: COMPUTERS_ROWS,
  not_collected: NOT_COLLECTED_ROWS,
};
