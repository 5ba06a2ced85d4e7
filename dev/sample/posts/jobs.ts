import type { SampleJob } from "./types";

export const SAMPLE_JOBS: SampleJob[] = [
  {
    author: "sora",
    title: "쓰루하시 고깃집 홀 직원 구해요",
    body: "주 3일, 17시부터 22시까지예요. 주문을 받을 정도의 일본어면 되고 저녁을 드려요.",
    wage_text: "시급 1,300엔, 교통비 별도",
    comments: [
      ["mina", "워홀 비자가 9개월 남았는데 지원할 수 있나요?"],
      ["sora", "그럼요. 편한 면접 시간을 비밀 댓글로 남겨 주세요.", { isReply: true }],
    ],
  },
  {
    author: "junho",
    title: "난바 게스트하우스 객실 청소",
    body: "10시부터 14시까지예요. 일본어를 못해도 처음 일주일은 함께 다니며 알려 드려요.",
    wage_text: "시급 1,250엔",
    comments: [["hana", "주말만 일할 수 있을까요?", { secret: true }]],
  },
  {
    author: "seojun",
    title: "한국어 고객 상담 계약직",
    body: "우메다 사무실에서 메일과 채팅 문의에 답하는 일이에요. 사내 회의는 일본어로 해요.",
    wage_text: "월급 25만 엔부터",
  },
  {
    author: "taeyang",
    title: "전시회 통역 사흘 하실 분",
    body: "한국 화장품 회사 부스에서 상담을 통역해요. 하루 7시간이고 자료는 미리 드려요.",
    wage_text: "일급 18,000엔",
    comments: [
      ["yuna", "정장을 입어야 하나요?"],
      ["taeyang", "단정한 셔츠면 충분해요.", { isReply: true }],
    ],
  },
  {
    author: "jiwon",
    title: "토요일 어린이 한글 교실 보조",
    body: "다섯 살부터 여덟 살까지 열 명쯤 되는 반이에요. 오전 세 시간 동안 도와주시면 돼요.",
    wage_text: "시급 1,400엔",
  },
  {
    author: "sora",
    title: "코리아타운 카페 주말 알바",
    body: "음료를 만들고 계산하는 일이에요. 유학생은 자격외활동 허가가 있어야 해요.",
    wage_text: "시급 1,280엔",
    comments: [["hana", "카페 경험이 없어도 되나요?"]],
  },
  {
    author: "junho",
    title: "신사이바시 드러그스토어 판매",
    body: "한국 손님 안내와 면세 계산을 맡아요. 근무 시간은 2주마다 정해요.",
    wage_text: "시급 1,350엔",
  },
  {
    author: "seojun",
    title: "상품 설명 번역 (재택)",
    body: "일본어 상품 페이지를 한국어로 옮겨요. 주 10시간쯤이고 짧은 시험 번역이 있어요.",
    wage_text: "시급 1,600엔",
  },
  {
    author: "taeyang",
    title: "한국어 회화 강사 모집",
    body: "혼마치에서 평일 저녁에 직장인을 가르쳐요. 교재는 준비돼 있어요.",
    wage_text: "50분 수업에 2,200엔",
  },
  {
    author: "jiwon",
    title: "반찬 가게 오전 포장 일손",
    body: "모모다니역에서 걸어서 5분이에요. 9시부터 13시까지라 아이를 맡기고 오기 좋아요.",
    wage_text: "시급 1,250엔",
  },
];
