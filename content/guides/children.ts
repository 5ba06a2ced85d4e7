import type { Guide } from "./guide";
import { SOURCES } from "./sources";

export const CHILDREN = {
  childbirth: {
    id: "childbirth",
    title: "임신과 출산",
    summary: "출생신고는 14일, 재류 자격은 30일 안에",
    answer:
      "임신하면 구의 보건복지센터에서 모자건강수첩을 받아요. 아이가 태어나면 그날을 첫날로 세어 14일 안에 구청에 출생신고를 하고 한국에도 따로 신고해요. 부모가 모두 외국인이고 아이가 60일 넘게 일본에 머문다면 30일 안에 아이의 재류 자격을 신청해요.",
    steps: [
      {
        title: "임신 신고를 해요",
        detail: "임신 신고서(妊娠届出書)를 내면 모자건강수첩을 줘요. 한국어 설명서도 있어요.",
      },
      {
        title: "14일 안에 출생신고를 해요",
        detail:
          "병원이 준 출생 증명서를 내요. 다음 절차에 쓸 출생신고 수리 증명서와 주민표도 떼어 두세요.",
      },
      {
        title: "15일 안에 아동수당을 신청해요",
        detail: "아이의 건강보험과 어린이 의료비 지원도 같은 날 신청하면 편해요.",
      },
      {
        title: "30일 안에 재류 자격을 신청해요",
        detail: "출입국재류관리국에서 해요. 특별영주자의 아이는 60일 안에 구청에서 신청해요.",
      },
      { title: "총영사관에 신고해요", detail: "일본 구청에 한 신고는 한국에 전해지지 않아요." },
    ],
    bring: ["출생 증명서", "모자건강수첩", "부모의 여권과 재류카드"],
    costs: [],
    sentenceIds: [139, 140, 51],
    places: [{ kind: "ward_office" }, { kind: "immigration" }, { kind: "consulate" }],
    aliases: ["임신", "출산", "출생신고", "모자수첩", "아기", "신생아 비자", "母子手帳", "出生届"],
    sources: [SOURCES.cityChildbirth, SOURCES.birthDeadlines, SOURCES.childAllowanceDeadline],
  },
  childcare: {
    id: "childcare",
    title: "아이의 수당, 어린이집, 학교",
    summary: "아동수당은 이사하고 15일 안에 신청해요",
    answer:
      "외국인도 주민 등록을 하면 아이가 고등학생 나이일 때까지 아동수당과 의료비 지원을 받을 수 있어요. 어린이집은 구의 보건복지센터에 신청하고, 공립 초·중학교에는 학기 중에도 편입할 수 있어요.",
    steps: [
      {
        title: "수당과 의료비 지원을 신청해요",
        detail:
          "구의 보건복지센터에서 15일 안에 신청해요. 일본의 다른 시에서 왔다면 전출신고에 적은 전출 예정일의 다음 날부터 세고, 늦으면 수당을 못 받는 달이 생길 수 있어요. 의료비 지원은 아이가 건강보험에 들어 있어야 받아요.",
      },
      {
        title: "어린이집(保育所)을 신청해요",
        detail:
          "4월 입소는 전해 10월 무렵에 신청하고, 놓쳤다면 1–2월의 2차 접수를 알아봐요. 그 밖에는 들어가려는 달의 전달 5일까지 신청해요. 3–5세 무상 보육은 만 3세가 된 뒤 첫 4월부터예요. 유치원은 그 유치원에 직접 신청해요.",
      },
      {
        title: "학교에 편입해요",
        detail:
          "전입신고를 할 때 공립학교에 보내고 싶다고 말하고 편입 서류를 받아요. 사립학교와 한국계 학교는 학교에 직접 신청해요.",
      },
      {
        title: "일본어 지원을 부탁해요",
        detail: "공립학교는 일본어를 따로 가르쳐 주고, 면담에 통역을 불러 주기도 해요.",
      },
    ],
    bring: [
      "가족 모두의 재류카드",
      "수당을 받을 계좌",
      "어린이집은 재직 증명서처럼 보육이 필요한 이유를 보여 주는 서류",
    ],
    costs: [
      { label: "3–5세 반 어린이집 이용료", amount: "무료(급식비, 행사비 별도)" },
      { label: "3세 미만 첫째·둘째가 받는 아동수당", amount: "월 15,000엔" },
      { label: "3세부터 첫째·둘째가 받는 아동수당", amount: "월 10,000엔" },
      { label: "셋째부터 받는 아동수당", amount: "월 30,000엔" },
    ],
    sentenceIds: [51, 142, 141, 47],
    places: [{ kind: "ward_office" }],
    contactIds: ["child_nurse_line"],
    aliases: [
      "육아",
      "자녀",
      "아동수당",
      "보육원",
      "유치원",
      "초등학교",
      "전학",
      "어린이 의료비",
      "児童手当",
      "保育園",
    ],
    sources: [
      SOURCES.childAllowance,
      SOURCES.childAllowanceDeadline,
      SOURCES.childAllowanceEligibility,
      SOURCES.childMedicalAid,
      SOURCES.nursery,
      SOURCES.nurserySecondRound,
      SOURCES.freePreschool,
      SOURCES.school,
    ],
  },
  vaccinations: {
    id: "vaccinations",
    title: "아이의 예방접종",
    summary: "정기 접종은 정해진 나이에 맞으면 무료예요",
    answer:
      "BCG, B형 간염, 홍역·풍진, 수두, 일본뇌염 같은 정기 예방접종은 정해진 나이, 횟수, 간격을 지키면 무료예요. 그 나이를 벗어나거나 오사카시가 위탁하지 않은 병원에서 맞으면 원칙적으로 본인 부담이에요.",
    steps: [
      {
        title: "위탁 병원(委託医療機関)을 찾아요",
        detail: "시내라면 다른 구의 병원도 돼요. BCG도 위탁 병원에 예약하고 맞을 수 있어요.",
      },
      { title: "의사와 일정을 정해요", detail: "한국에서 맞은 기록도 함께 보여 주세요." },
    ],
    bring: ["모자건강수첩", "예방접종 수첩(予防接種手帳)", "지금까지의 접종 기록"],
    costs: [{ label: "정기 예방접종", amount: "무료" }],
    sentenceIds: [68, 12, 16],
    places: [{ kind: "ward_office" }],
    shortcutIds: ["hospitals"],
    aliases: ["예방접종", "예방 주사", "백신", "접종 일정", "BCG", "予防接種"],
    sources: [SOURCES.vaccinations, SOURCES.vaccinationAges, SOURCES.bcgVaccination],
  },
  koreanSchools: {
    id: "korean-schools",
    title: "한국계 학교",
    summary: "시내에 건국학교와 금강학교가 있어요",
    answer:
      "두 곳 모두 일본 학교교육법이 정한 정규 학교(一条校)인 사립학교예요. 일본의 교육 과정에 더해 한국어와 한국의 역사, 지리를 가르쳐요. 입학과 편입은 학교에 직접 신청해요.",
    steps: [
      {
        title: "건국학교(白頭学院 建国)",
        detail: "스미요시구 오리오노에 있고, 유치원부터 고등학교까지 있어요.",
      },
      {
        title: "금강학교(大阪金剛インターナショナル)",
        detail: "스미노에구 난코키타에 있고, 초등학교부터 고등학교까지 있어요.",
      },
    ],
    bring: [],
    costs: [],
    sentenceIds: [2, 45],
    places: [],
    aliases: ["한국 학교", "민족 학교", "건국학교", "백두학원", "금강학교", "금강학원"],
    sources: [SOURCES.keongukSchool, SOURCES.kongoSchool],
  },
} satisfies Record<string, Guide>;
