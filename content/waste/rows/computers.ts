import { COMPUTER, WITH_PERIPHERALS } from "@/content/waste/notes";

import type { WasteRow } from "./types";

// prettier-ignore
export const COMPUTERS_ROWS: readonly WasteRow[] = [
  [112, "일체형 컴퓨터", "液晶ディスプレイ一体型パソコン", "えきしょうディスプレイいったいがたパソコン", "아이맥,올인원 PC", `데이터를 먼저 지워요. ${COMPUTER}`],
  [608, "컴퓨터 모니터", "ディスプレイ（パソコン用）", "", "모니터,モニター", COMPUTER],
  [621, "데스크톱 컴퓨터", "デスクトップパソコン", "", "컴퓨터,데스크탑,PC,パソコン", `데이터를 먼저 지워요. ${COMPUTER} ${WITH_PERIPHERALS}`],
  [726, "노트북", "ノートパソコン", "", "컴퓨터,랩톱,맥북,PC,パソコン", `데이터를 먼저 지워요. ${COMPUTER} ${WITH_PERIPHERALS}`],
];
