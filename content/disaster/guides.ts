import type { Hazard } from "@/contract/shelters";

export type DisasterId = "earthquake" | "tsunami" | "typhoon" | "flood";

interface DisasterGuide {
  id: DisasterId;
  title: string;
  /** The one thing to do first. */
  headline: string;
  sections: readonly { title: string; steps: readonly string[] }[];
  /** The hazard whose evacuation sites the guide links to. */
  hazard: Hazard;
}

export const DISASTER_GUIDES: readonly DisasterGuide[] = [
  {
    id: "earthquake",
    title: "지진",
    headline: "머리를 보호하고 탁자 밑으로",
    hazard: "earthquake",
    sections: [
      {
        title: "흔들리는 동안",
        steps: [
          "큰 가구에서 떨어져 튼튼한 탁자 밑으로 들어가세요.",
          "급하게 뛰어나가거나 무리해서 불을 끄려 하지 마세요.",
          "밖이라면 블록 담, 자판기, 간판, 유리창에서 떨어지세요.",
          "엘리베이터에서는 가장 가까운 층에 내리고, 전철에서는 손잡이를 꽉 잡으세요.",
        ],
      },
      {
        title: "흔들림이 멈추면",
        steps: [
          "바다나 강 근처라면 경보를 기다리지 말고 높은 곳으로 가세요. 쓰나미가 올 수 있어요.",
          "불을 끄고, 문을 열어 나갈 길을 만들고, 신발을 신으세요.",
          "건물이 기울거나 불이 났다면 계단으로 대피하세요. 엘리베이터는 타지 마세요.",
          "큰 흔들림이 또 올 수 있어요. 부서진 건물에는 들어가지 마세요.",
        ],
      },
    ],
  },
  {
    id: "tsunami",
    title: "쓰나미",
    headline: "바다와 강에서 떨어져 높은 곳으로",
    hazard: "tsunami",
    sections: [
      {
        title: "지금 바로",
        steps: [
          "바닷가, 강가, 지하상가와 지하철역에서 바로 벗어나세요.",
          "오사카시는 땅이 평평해요. 가까운 쓰나미 대피 빌딩(津波避難ビル)이나 튼튼한 건물로 가세요.",
          "3층 이상으로, 가능한 한 더 높이 올라가세요.",
        ],
      },
      {
        title: "올라간 뒤",
        steps: [
          "쓰나미는 여러 번 오고, 나중 것이 더 높을 수 있어요. 경보가 해제될 때까지 내려오지 마세요.",
          "짐을 가지러 돌아가거나 바다와 강을 보러 가지 마세요.",
        ],
      },
    ],
  },
  {
    id: "typhoon",
    title: "태풍",
    headline: "튼튼한 건물 안, 창문에서 먼 곳으로",
    // Osaka City designates no site for storm surge. Its flood sites are evacuation buildings.
    hazard: "flood",
    sections: [
      {
        title: "비바람이 강할 때",
        steps: [
          "외출하지 말고, 창문과 커튼을 닫고 창에서 떨어지세요.",
          "바다, 강, 지하와 낮은 곳에 가지 마세요. 바닷물이 넘칠 수 있어요.",
          "물이 차오르는데 나가기 위험하다면 건물의 높은 층으로 올라가세요.",
        ],
      },
      {
        title: "오기 전에",
        steps: [
          "바닷가나 낮은 곳에 있다면 바람이 강해지기 전에 대피하세요. 피난 지시(避難指示)가 나오면 바로 따르세요.",
          "베란다의 물건을 들여놓고, 물과 음식을 준비하고, 휴대폰을 충전하세요.",
          "전철과 비행기는 미리 멈출 수 있어요. 운행 정보를 확인하세요.",
        ],
      },
    ],
  },
  {
    id: "flood",
    title: "호우·홍수",
    headline: "강과 지하에서 벗어나 높은 층으로",
    hazard: "flood",
    sections: [
      {
        title: "물이 차기 전에",
        steps: [
          "강가, 지하상가, 지하차도와 비탈 아래에서 벗어나세요.",
          "레벨 4 피난 지시(避難指示)가 나오면 위험한 곳에서 모두 대피하세요. 시간이 걸리는 사람은 레벨 3에 출발하세요.",
        ],
      },
      {
        title: "이미 나가기 위험하다면",
        steps: [
          "지금 있는 건물이나 바로 옆 튼튼한 건물에서 가능한 한 높은 층으로 올라가세요. 비탈에서 먼 방이 좋아요.",
          "물에 잠긴 길은 걷거나 차로 지나가지 마세요.",
          "갇혀서 목숨이 위험하면 119에 전화하세요.",
        ],
      },
    ],
  },
];

/** How to use NTT's disaster message dial, 171. */
export const MESSAGE_DIAL_SECTIONS: DisasterGuide["sections"] = [
  {
    title: "내 소식 남기기",
    steps: [
      "171에 걸고 1을 누르세요.",
      "내 일본 전화번호를 누르세요. 집 전화는 지역 번호부터 눌러요.",
      "번호를 확인하는 안내가 나오면 1을 누르세요.",
      "안내에 따라 30초 안에 이름, 있는 곳, 상태를 말하세요. 한국어로 말해도 돼요.",
    ],
  },
  {
    title: "상대의 소식 듣기",
    steps: ["171에 걸고 2를 누르세요.", "소식을 듣고 싶은 사람의 일본 전화번호를 누르세요."],
  },
];
