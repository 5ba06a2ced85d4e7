import { type ChecklistStep, STAGE } from "./step";

export const EVERYONE = {
  residenceCard: {
    id: "residence-card",
    stage: STAGE.arrival,
    title: "재류카드 받기",
    summary: "공항 입국 심사대에서 받아요",
    detail:
      "재류카드(在留カード)를 받으면 이름과 재류 기간이 맞는지 살펴보세요. 공항에서 받지 못했다면 전입신고 2–3주 뒤에 우편으로 와요. 16세 이상은 늘 가지고 다녀야 하고, 잃어버리면 경찰에 신고한 뒤 14일 안에 재발급을 신청해요.",
    bring: ["여권", "비자"],
    where: { text: "공항 입국 심사대" },
  },
  transitCard: {
    id: "transit-card",
    stage: STAGE.arrival,
    title: "교통카드 만들기",
    summary: "역 발매기에서 이코카를 사요",
    detail:
      "이코카(ICOCA) 한 장으로 전철과 버스를 타고 편의점에서도 결제해요. 매일 같은 구간을 다닌다면 정기권 요금을 역 창구에 확인해 주세요.",
    bring: ["현금"],
    where: { text: "역 발매기" },
    sentenceIds: [100, 101],
  },
  movingIn: {
    id: "moving-in",
    stage: STAGE.twoWeeks,
    title: "전입신고",
    summary: "재류카드와 여권을 챙겨 가요",
    detail:
      "살 곳을 정한 날부터 14일 안에 전입신고(転入届)를 해요. 늦으면 20만 엔 이하의 벌금을 낼 수 있고, 입국하고 90일이 지나도록 주소를 신고하지 않으면 재류 자격이 취소될 수 있어요.",
    bring: ["재류카드", "여권", "일본어로 적은 집 주소"],
    where: "ward_office",
    due: { days: 14, legal: true },
    sentenceIds: [34, 35, 46, 47],
    shortcutIds: ["homeAddress"],
  },
  healthInsurance: {
    id: "health-insurance",
    stage: STAGE.twoWeeks,
    title: "국민건강보험 가입",
    summary: "회사 보험이 없다면 전입신고와 같은 날",
    detail:
      "직장의 건강보험에 들지 않았다면 14일 안에 국민건강보험(国民健康保険)에 가입해요. 늦게 가입해도 보험료는 최대 2년 전 것까지 청구돼요. 보험료와 병원에서 내는 비율은 구청에 확인해 주세요.",
    bring: ["재류카드", "여권"],
    where: "ward_office",
    due: { days: 14, legal: true },
    sentenceIds: [37, 38, 39],
    shortcutIds: ["hospitals"],
  },
  pension: {
    id: "national-pension",
    stage: STAGE.twoWeeks,
    title: "국민연금 가입",
    summary: "면제 신청도 물어보세요",
    detail:
      "후생연금에 들지 않은 20–59세는 외국인도 국민연금(国民年金)에 가입해요. 소득이 적으면 면제(免除)나 학생 납부 특례(学生納付特例)를 신청할 수 있어요. 대상이 되는지와 신고 기한은 구청에 확인해 주세요.",
    bring: ["재류카드", "여권", "학생이면 학생증"],
    where: "ward_office",
    sentenceIds: [40, 41, 42, 39],
  },
  residentRecord: {
    id: "resident-record",
    stage: STAGE.twoWeeks,
    title: "주민표 떼기",
    summary: "구청에 간 김에 받아 두면 편해요",
    detail:
      "주민표(住民票)는 한국의 주민등록등본 같은 서류예요. 휴대폰이나 계좌를 만들 때 달라고 하는 곳이 있어요. 국적이나 마이넘버가 나와야 하는지는 낼 곳에 확인해 주세요.",
    bring: ["재류카드", "수수료"],
    where: "ward_office",
    sentenceIds: [36],
  },
  utilities: {
    id: "utilities",
    stage: STAGE.twoWeeks,
    title: "전기·가스·수도 열기",
    summary: "입주일에 맞춰 미리 신청해요",
    detail:
      "월세에 들어 있지 않다면 회사마다 사용 신청을 해요. 어느 회사인지는 관리 회사에, 가스를 열 때 집에 있어야 하는지는 가스 회사에 확인해 주세요.",
    bring: ["임대 계약서", "일본어로 적은 집 주소"],
    where: { text: "각 회사 홈페이지나 전화" },
    sentenceIds: [79, 78],
  },
  phone: {
    id: "phone",
    stage: STAGE.firstMonth,
    title: "휴대폰 개통",
    summary: "통화가 되는 일본 번호를 만들어요",
    detail:
      "계좌를 만들거나 일을 구할 때 일본 전화번호를 자주 물어요. 119와 110에 걸 수 있도록 음성 통화가 되는 요금제를 고르세요. 필요한 서류와 결제 수단은 통신사에 확인해 주세요.",
    bring: ["주소가 적힌 재류카드", "여권", "결제할 카드"],
    where: { text: "통신사 매장이나 홈페이지" },
    sentenceIds: [114, 115],
  },
  bank: {
    id: "bank-account",
    stage: STAGE.firstMonth,
    title: "은행 계좌 만들기",
    summary: "월급과 월세에 쓸 통장이에요",
    detail:
      "입국한 지 얼마 안 된 사람에게 내주는 계좌는 은행마다 달라요. 체류 기간 조건과 도장이 필요한지는 가기 전에 은행에 확인해 주세요.",
    bring: ["주소가 적힌 재류카드", "여권", "일본 전화번호", "학생증이나 사원증(있다면)"],
    where: { text: "은행이나 우체국(유초은행)" },
    sentenceIds: [109, 110, 111],
  },
  myNumber: {
    id: "my-number",
    stage: STAGE.firstMonth,
    title: "마이넘버 통지서 받기",
    summary: "전입신고 뒤에 등기로 와요",
    detail:
      "마이넘버(マイナンバー) 통지서와 카드 신청서가 등기 우편으로 와요. 카드를 만들었다면 비자를 갱신할 때 카드의 유효 기간도 따로 늘려야 해요. 언제까지 해야 하는지는 구청에 확인해 주세요.",
    bring: ["재류카드", "카드를 신청한다면 통지서와 증명사진"],
    where: "ward_office",
    sentenceIds: [43, 45],
  },
  wasteDays: {
    id: "waste-days",
    stage: STAGE.firstMonth,
    title: "쓰레기 요일 알아 두기",
    summary: "동네마다 수거 요일이 달라요",
    detail:
      "오사카시는 지정 봉투가 없어서 속이 보이는 봉투에 종류별로 담아 내요. 잘못 나눈 봉투는 가져가지 않아요. 건물이 따로 정한 요일이 있는지는 관리 회사에 확인해 주세요.",
    bring: [],
    where: { text: "건물 게시판이나 관리 회사" },
    sentenceIds: [28],
    shortcutIds: ["collectionDays", "wasteDictionary"],
  },
  overseasRegistration: {
    id: "overseas-registration",
    stage: STAGE.ninetyDays,
    title: "재외국민등록",
    summary: "총영사관이나 온라인에서 해요",
    detail:
      "외국에 90일 넘게 머무는 한국 국민의 의무예요. 주소를 정한 날부터 90일 안에 등록하고, 나중에 소급해서 등록할 수는 없어요. 등록한 내용이 바뀌면 30일 안에 신고해요. 필요한 서류는 총영사관에 확인해 주세요.",
    bring: ["여권", "재류카드"],
    where: { text: "주오사카 총영사관이나 g4k.go.kr" },
    due: { days: 90, legal: true },
  },
  bicycle: {
    id: "bicycle",
    stage: STAGE.later,
    title: "자전거 보험 들기",
    summary: "오사카부에서 자전거를 타면 의무예요",
    detail:
      "오사카부에서 자전거를 타려면 배상 책임 보험에 들어야 해요. 방범 등록(防犯登録)과 중고 자전거에 필요한 양도 증명서는 자전거 가게에 확인해 주세요.",
    bring: ["재류카드"],
    where: { text: "자전거 가게나 보험사" },
    sentenceIds: [108],
  },
  reentry: {
    id: "re-entry",
    stage: STAGE.later,
    title: "한국에 다녀오는 법 알아 두기",
    summary: "출국 심사에서 다시 온다고 밝혀요",
    detail:
      "잠깐 다녀올 때는 출국 심사에서 재류카드를 보여 주고 간주 재입국 허가(みなし再入国許可)로 나가요. 언제까지 돌아와야 하는지는 떠나기 전에 출입국재류관리국에 확인해 주세요.",
    bring: ["여권", "재류카드"],
    where: { text: "공항 출국 심사대" },
  },
  affiliationChange: {
    id: "affiliation-change",
    stage: STAGE.later,
    title: "학교·회사가 바뀌면 신고",
    summary: "그만두거나 옮긴 날부터 14일 안에",
    detail:
      "졸업, 자퇴, 퇴사, 이직으로 소속이 바뀌면 14일 안에 소속 기관 신고(所属機関に関する届出)를 본인이 해요. 창구에 가지 않고 우편이나 인터넷으로 해도 돼요.",
    bring: ["재류카드", "신고서"],
    where: "immigration",
    sentenceIds: [45],
  },
  visaRenewal: {
    id: "visa-renewal",
    stage: STAGE.later,
    title: "비자 갱신 준비",
    summary: "만료 약 3개월 전부터 신청해요",
    detail:
      "재류카드에 적힌 만료일을 달력에 적어 두세요. 재류 기간 갱신(在留期間更新)은 만료 약 3개월 전부터 받아요. 서류와 수수료는 출입국재류관리국에 확인해 주세요.",
    bring: ["여권", "재류카드", "증명사진", "학교나 회사가 주는 서류"],
    where: "immigration",
    sentenceIds: [49, 45, 50],
  },
} satisfies Record<string, ChecklistStep>;
