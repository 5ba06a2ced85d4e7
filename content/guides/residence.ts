import type { Guide } from "./guide";
import { HELPLINES } from "./helplines";
import { SOURCES } from "./sources";

export const RESIDENCE = {
  visaRenewal: {
    id: "visa-renewal",
    title: "비자 갱신",
    summary: "만료 3개월 전부터, 수수료가 크게 올랐어요",
    answer:
      "재류 기간 갱신(在留期間更新)은 만료 약 3개월 전부터 만료일까지 신청해요. 기한 안에 신청했다면 결과가 나올 때까지, 길게는 만료 후 2개월까지 머물 수 있어요. 수수료는 2026년 10월 신청분부터 허가받는 기간에 따라 달라져서, 1년이면 창구에서 33,000엔이에요.",
    steps: [
      {
        title: "학교나 회사에 서류를 부탁해요",
        detail: "낼 서류는 재류 자격마다 달라요. 만료 3개월 전에는 담당자에게 말해 두세요.",
      },
      {
        title: "출입국재류관리국에 신청해요",
        detail:
          "마이넘버 카드가 있으면 인터넷으로도 할 수 있어요. 표준 심사 기간은 2주–1개월이고 더 걸리기도 해요.",
      },
      { title: "엽서가 오면 새 카드를 받아요", detail: "수수료는 허가가 난 뒤에 내요." },
      {
        title: "마이넘버 카드도 연장해요",
        detail:
          "카드의 기한은 저절로 늘지 않아요. 심사 중에 기한이 올 것 같으면 그 전에 구청에서 2개월을 늘려요.",
      },
    ],
    bring: ["여권", "재류카드", "신청서와 증명사진", "학교나 회사가 주는 서류"],
    costs: [
      { label: "3개월 이하 허가(창구)", amount: "10,000엔" },
      { label: "6개월 허가(창구)", amount: "18,000엔" },
      { label: "6개월 초과 1년 미만 허가(창구)", amount: "25,000엔" },
      { label: "1년 허가(창구)", amount: "33,000엔" },
      { label: "1년 허가(인터넷)", amount: "27,000엔과 결제 수수료 330엔" },
      { label: "1년 초과 3년 미만 허가(창구)", amount: "48,000엔" },
      { label: "3년 이상 5년 미만 허가(창구)", amount: "64,000엔" },
      { label: "5년 허가(창구)", amount: "75,000엔" },
    ],
    sentenceIds: [49, 45, 50],
    places: [{ kind: "immigration" }, { kind: "ward_office" }],
    helplines: [HELPLINES.immigration],
    shortcutIds: ["deadlines"],
    aliases: [
      "비자 연장",
      "재류 기간 갱신",
      "재류카드 갱신",
      "체류 연장",
      "비자 수수료",
      "뉴칸",
      "입관",
      "入管",
    ],
    sources: [
      SOURCES.visaRenewal,
      SOURCES.visaRenewalSteps,
      SOURCES.immigrationFees,
      SOURCES.myNumberExpiry,
      SOURCES.residentAdvice,
    ],
  },
  reentry: {
    id: "re-entry",
    title: "한국에 잠깐 다녀오기",
    summary: "출국 카드의 ‘일시적인 출국’에 꼭 표시해요",
    answer:
      "출국 심사에서 재류카드를 보여 주고, 재입국 출국 기록(ED카드)의 ‘일시적인 출국’ 칸에 표시하면 간주 재입국 허가(みなし再入国許可)로 나가요. 표시하지 않으면 재류 자격이 사라져요. 1년 안에, 재류 기간이 먼저 끝난다면 그 전에 돌아와야 해요. 특별영주자는 2년 안이에요.",
    steps: [
      {
        title: "돌아올 날을 따져 봐요",
        detail:
          "출국 후 1년과 재류 기간 만료일 중 빠른 날이 기한이에요. 한국에서는 늘릴 수 없으니, 1년을 넘길 것 같으면 떠나기 전에 출입국재류관리국에서 재입국 허가를 받아요.",
      },
      { title: "ED카드에 표시해요", detail: "一時的な出国(일시적인 출국)으로 시작하는 칸이에요." },
      { title: "재류카드와 함께 내요", detail: "돌아올 때도 여권과 재류카드가 필요해요." },
    ],
    bring: ["여권", "재류카드"],
    costs: [],
    sentenceIds: [157],
    places: [{ stationId: "kansai-airport" }],
    helplines: [HELPLINES.immigration],
    aliases: ["재입국", "일시 귀국", "미나시", "간주 재입국", "ED카드", "みなし再入国"],
    sources: [SOURCES.reentry, SOURCES.reentryPermit, SOURCES.residentAdvice],
  },
  myNumber: {
    id: "my-number",
    title: "마이넘버 카드",
    summary: "비자를 갱신하면 카드도 따로 연장해요",
    answer:
      "전입신고를 하면 마이넘버(マイナンバー) 통지서와 카드 신청서가 등기 우편으로 와요. 카드를 만들었다면 비자를 갱신할 때마다 카드에 적힌 기한이 지나기 전에 구청에서 연장해요. 기한을 넘기면 카드가 무효가 되고 재발급에 1,000엔이 들어요.",
    steps: [
      {
        title: "통지서를 받아 카드를 신청해요",
        detail: "등기라서 집에 없으면 재배달을 신청해야 해요.",
      },
      {
        title: "새 재류카드를 받으면 구청에 가요",
        detail: "비자를 갱신해도 마이넘버 카드의 기한은 그대로예요.",
      },
      {
        title: "심사가 길어지면 미리 늘려요",
        detail: "갱신을 신청해 둔 상태라면 카드의 기한을 2개월 늘려 줘요.",
      },
    ],
    bring: [
      "재류카드",
      "신청할 때는 통지서와 증명사진",
      "연장할 때는 마이넘버 카드와 네 자리 비밀번호",
    ],
    costs: [{ label: "기한을 넘긴 뒤 재발급", amount: "1,000엔" }],
    sentenceIds: [43, 159, 45],
    places: [{ kind: "ward_office" }],
    aliases: ["마이남바", "마이나카드", "개인 번호", "마이넘버 연장", "マイナンバー"],
    sources: [SOURCES.myNumberExpiry, SOURCES.myNumberNotice],
  },
  permanentResidence: {
    id: "permanent-residence",
    title: "영주권 신청",
    summary: "2027년 4월부터 조건이 까다로워져요",
    answer:
      "영주 허가는 원칙적으로 일본에 10년 이상 계속 살고, 그중 5년 이상을 취업이나 거주 자격으로 지낸 사람이 신청해요. 세금, 연금, 건강보험료는 나중에 다 냈더라도 기한을 넘긴 적이 있으면 불리해요. 2027년 4월 1일 신청분부터는 조건이 더 까다로워져요.",
    steps: [
      {
        title: "지금의 재류 기간을 봐요",
        detail:
          "2027년 3월까지는 3년짜리로도 신청할 수 있어요. 4월부터는 원칙적으로 그 자격에서 가장 긴 기간(보통 5년)이어야 해요. 3월 31일에 3년짜리를 갖고 있었다면, 그 기간 안에 결과가 나오는 첫 신청은 예외예요.",
      },
      {
        title: "새 기준을 살펴요",
        detail:
          "2026년 4월 신청분부터 세대 소득이 가족 수가 같은 일본인 세대의 평균을 넘는지 봐요. 2027년 4월부터는 일본어 능력(B1), 앞으로 받을 연금액, 일본을 떠나 있던 기간도 심사해요. 일본인이나 영주자의 배우자와 자녀는 소득과 연금액 기준에서, 고도 인재와 일본의 초·중·고를 6년 이상 다닌 사람은 일본어 기준에서 빠져요.",
      },
      {
        title: "5년에 들어가는 기간을 세어요",
        detail:
          "유학과 가족체재로 지낸 기간은 10년에만 들어가요. 2027년 4월 신청분부터는 주재원의 기업 내 전근(企業内転勤) 기간도 5년에서 빠져요.",
      },
      {
        title: "배우자는 기간이 짧아요",
        detail:
          "일본인이나 영주자의 배우자는 혼인 3년과 거주 1년이면 기간 조건을 채워요. 2027년 4월부터는 혼인 5년과 거주 3년이에요.",
      },
      {
        title: "받은 뒤에도 카드는 갱신해요",
        detail: "재류 기간은 없어지지만 재류카드에는 유효 기간이 있어요.",
      },
    ],
    bring: ["여권", "재류카드", "세금, 연금, 건강보험료를 낸 기록"],
    costs: [{ label: "허가 수수료(2026년 10월 신청분부터)", amount: "200,000엔" }],
    sentenceIds: [160, 45, 50],
    places: [{ kind: "immigration" }],
    helplines: [HELPLINES.immigration],
    aliases: ["영주권", "영주 허가", "영주자", "영주 비자", "永住"],
    sources: [
      SOURCES.permanentResidence,
      SOURCES.permanentResidencePeriod,
      SOURCES.permanentResidenceRevision,
      SOURCES.permanentResidentCard,
      SOURCES.immigrationFees,
      SOURCES.residentAdvice,
    ],
  },
  seal: {
    id: "seal",
    title: "도장과 인감 등록",
    summary: "주민표에 적힌 이름으로 새겨야 해요",
    answer:
      "차나 집을 살 때처럼 중요한 계약에는 구청에 등록한 도장(実印)과 인감증명서가 필요해요. 주민 등록을 한 15세 이상이면 외국인도 한 개를 등록할 수 있어요. 은행 같은 일상 용무에는 등록하지 않은 도장(認印)을 써요.",
    steps: [
      {
        title: "주민표의 이름으로 도장을 만들어요",
        detail:
          "주민표에 한자 이름이나 통칭명(通称)이 없으면 영문으로 새겨요. 한국 국적이면 본명의 가타카나 도장은 받지 않는 곳이 있어요. 크기는 보통 8mm보다 크고 25mm 이내여야 하고, 고무도장은 안 돼요.",
      },
      {
        title: "본인이 구청에 가요",
        detail: "재류카드를 가져가면 보통 그날 인감등록증과 증명서를 받을 수 있어요.",
      },
    ],
    bring: ["등록할 도장", "재류카드"],
    costs: [],
    sentenceIds: [44, 110],
    places: [{ kind: "ward_office" }],
    aliases: ["도장", "인감", "도장 만들기", "인감증명서", "한코", "印鑑登録", "実印"],
    sources: [SOURCES.sealKinds, SOURCES.sealForForeigners, SOURCES.sealRules],
  },
} satisfies Record<string, Guide>;
