import { E_CIGARETTE, RECHARGEABLE } from "@/content/waste/notes";

import type { WasteRow } from "./types";

// prettier-ignore
export const RECHARGEABLE_ROWS: readonly WasteRow[] = [
  [184, "궐련형 전자담배 기기", "加熱式たばこ", "かねつしきたばこ", "아이코스,글로,IQOS", E_CIGARETTE],
  [410, "충전지", "充電式電池", "じゅうでんしきでんち", "배터리,충전 건전지,에네루프,電池,充電池", RECHARGEABLE],
  [644, "전자담배", "電子たばこ", "でんしたばこ", "액상 담배,베이프", E_CIGARETTE],
  [706, "니카드 전지", "ニカド電池", "ニカドでんち", "니켈 카드뮴 전지", RECHARGEABLE],
  [707, "니켈 수소 전지", "ニッケル水素電池", "ニッケルすいそでんち", "NiMH", RECHARGEABLE],
  [990, "보조 배터리", "モバイルバッテリー", "", "배터리,보조 밧데리,파워 뱅크", RECHARGEABLE],
  [1017, "리튬 이온 전지", "リチウムイオン電池", "リチウムイオンでんち", "배터리,리튬 배터리,휴대폰 배터리,電池", `${RECHARGEABLE} 부푼 전지는 시의 회수에서 받아요.`],
];
