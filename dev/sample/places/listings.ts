import type { PlaceCategory } from "@/contract/places";

/** An invented business. Only the town in its address is real. */
export interface SampleListing {
  name: string;
  address: string;
  hours_text: string;
  description: string;
  /** Defaults to true. */
  korean_spoken?: boolean;
  /** Defaults to verified. */
  status?: "pending" | "rejected";
}

// prettier-ignore
export const SAMPLE_LISTINGS: Record<PlaceCategory, SampleListing[]> = {
  restaurant: [
    { name: "난바 온돌식당", address: "大阪市中央区難波3-4-12", hours_text: "11:30–23:00\n수요일 휴무",
      description: "두툼한 삼겹살과 묵은지 김치찌개가 대표 메뉴예요. 점심에는 반찬 다섯 가지가 나오는 백반을 980엔에 드려요." },
    { name: "새벽달 국밥", address: "大阪市中央区島之内2-9-6", hours_text: "매일 07:00–다음 날 02:00",
      description: "열두 시간 끓인 사골로 돼지국밥과 순대국밥을 내요. 혼자 앉기 좋은 카운터 자리가 있어요." },
    { name: "연탄골목 숯불갈비", address: "大阪市生野区鶴橋2-5-18", hours_text: "16:00–23:00\n월요일 휴무",
      description: "쓰루하시 시장 안에서 삼대째 하는 고깃집이에요. 양념갈비와 삼겹살, 직접 뽑은 냉면이 있어요." },
    { name: "바삭상회", address: "大阪市中央区西心斎橋2-11-3 2F", hours_text: "매일 15:00–24:00",
      description: "신사이바시 아메리카무라의 치킨집이에요. 반반 치킨과 생맥주가 인기이고 난바까지 배달해요." },
    { name: "몽글 순두부", address: "大阪市北区茶屋町4-7 B1F", hours_text: "11:00–15:00, 17:00–22:00",
      description: "매일 아침 만든 순두부로 끓여요. 맵기는 다섯 단계이고, 우메다역에서 걸어서 4분이에요." },
    { name: "방과후 분식", address: "大阪市生野区桃谷4-8-21", hours_text: "10:00–18:00\n화요일 휴무",
      description: "코리아타운의 밀떡볶이와 김밥 가게예요. 학생증을 보여 주면 튀김을 하나 더 드려요." },
    { name: "밀밭길 칼국수", address: "大阪市北区天神橋5-6-14", hours_text: "11:00–20:30\n일요일 휴무",
      description: "바지락 칼국수와 손만두를 해요. 여름에는 콩국수도 있어요." },
    { name: "인천항 반점", address: "大阪市中央区日本橋1-13-9", hours_text: "11:30–22:00",
      description: "짜장면, 짬뽕, 탕수육이 그리울 때 오세요. 닛폰바시역에서 걸어서 3분이에요." },
    { name: "비 오는 날 전집", address: "大阪市福島区福島5-10-4", hours_text: "17:00–24:00\n일요일 휴무",
      description: "해물파전과 막걸리 여덟 가지가 있는 작은 주점이에요. 열두 명까지 모임 예약을 받아요." },
    { name: "구시카쓰 마루토라", address: "大阪市浪速区恵美須東1-17-5", hours_text: "매일 11:00–21:30", korean_spoken: false,
      description: "신세카이의 꼬치 튀김 가게예요. 사진이 있는 한국어 메뉴판으로 주문할 수 있어요." },
    { name: "큰솥 감자탕", address: "大阪市生野区新今里3-12-7", hours_text: "24시간",
      description: "이마자토에서 밤새 여는 감자탕집이에요. 1인분 뼈해장국과 콩나물국밥도 있어요." },
    { name: "오코노미야키 고테마루", address: "大阪市中央区道頓堀1-5-16", hours_text: "11:00–23:00", korean_spoken: false,
      description: "도톤보리 뒷골목에서 직원이 눈앞에서 구워 줘요. 김치를 넣은 오코노미야키가 인기예요." },
    { name: "약손 삼계탕", address: "大阪市天王寺区上本町6-3-22", hours_text: "11:00–21:00\n목요일 휴무",
      description: "인삼과 찹쌀을 넣고 푹 끓여요. 아기 의자가 있고 전복죽은 포장도 돼요." },
  ],
  salon: [
    { name: "헤어 모퉁이", address: "大阪市中央区西心斎橋1-8-15 3F", hours_text: "10:00–20:00\n월요일 휴무",
      description: "서울에서 10년 일한 디자이너가 커트와 펌을 해요. 원하는 스타일의 사진을 가져오세요." },
    { name: "살롱 물결", address: "大阪市西区南堀江1-14-8", hours_text: "11:00–20:00\n화요일 휴무",
      description: "레이어드 커트와 뿌리 볼륨 펌을 잘해요. 호리에의 1인 미용실이라 예약이 필요해요." },
    { name: "가르마 바버숍", address: "大阪市北区中崎西1-6-11", hours_text: "평일 12:00–21:00\n주말 10:00–19:00",
      description: "남성 커트와 다운펌 전문이에요. 우메다에서 퇴근길에 들르기 좋아요." },
    { name: "은하수 머리방", address: "大阪市東成区東小橋3-9-2", hours_text: "09:00–18:00\n일요일 휴무",
      description: "쓰루하시에서 25년 된 동네 미용실이에요. 새치 염색과 어린이 커트도 해요." },
    { name: "네일 봉숭아", address: "大阪市中央区南船場3-7-19 4F", hours_text: "11:00–21:00",
      description: "젤 네일과 속눈썹 펌을 해요. 신사이바시역에서 걸어서 3분이에요." },
    { name: "헤어 고모레비", address: "大阪市阿倍野区阿倍野筋1-4-6", hours_text: "10:00–19:00\n월요일 휴무", korean_spoken: false,
      description: "덴노지역 앞에 있어요. 한국어 상담지에 원하는 길이와 색을 표시하면 돼요." },
    { name: "빗살 헤어", address: "吹田市江坂町1-21-10", hours_text: "09:30–18:30\n수요일 휴무",
      description: "놀이방이 있어 아이와 함께 올 수 있어요. 에사카역에서 걸어서 5분이에요." },
  ],
  hospital: [
    { name: "솔잎 치과", address: "大阪市浪速区難波中3-6-13 2F", hours_text: "평일 09:30–13:00, 15:00–19:00\n토요일 09:30–13:00",
      description: "원장이 한국어로 진료해요. 충치 치료, 스케일링, 사랑니 상담을 하고 난바역에서 걸어서 6분이에요." },
    { name: "느티나무 내과", address: "大阪市生野区鶴橋1-3-17", hours_text: "09:00–12:00, 16:00–19:00\n목요일 오후, 일요일 휴진",
      description: "쓰루하시역 앞에서 감기, 장염, 건강검진을 봐요. 문진표가 한국어로 되어 있어요." },
    { name: "도토리 소아과", address: "大阪市天王寺区堀越町9-4", hours_text: "09:00–12:00, 15:30–18:30\n일요일 휴진",
      description: "한국의 예방접종 수첩을 보고 남은 접종 일정을 짜 드려요. 덴노지역 북쪽에 있어요." },
    { name: "맑은샘 피부과", address: "大阪市北区梅田1-2-20 7F", hours_text: "평일 10:00–19:00",
      description: "여드름과 아토피를 진료해요. 화요일과 금요일에는 한국어 통역 직원이 있어요. 우메다 지하상가와 이어져요." },
    { name: "봄볕 산부인과", address: "大阪市中央区谷町6-12-5", hours_text: "09:00–17:00\n수요일, 일요일 휴진",
      description: "여성 의사가 임신 검진과 부인과 진료를 해요. 전화로 예약해 주세요." },
    { name: "가지런 치과", address: "大阪市淀川区西中島5-9-8", hours_text: "평일 10:00–20:00\n주말 10:00–16:00",
      description: "신오사카역 근처에서 주말에도 진료해요. 한국에서 하던 교정을 이어서 상담할 수 있어요." },
    { name: "스즈카제 이비인후과", address: "大阪市都島区東野田町2-8-3", hours_text: "09:00–12:30, 16:00–19:00\n일요일 휴진", korean_spoken: false,
      description: "꽃가루 알레르기와 중이염을 진료해요. 교바시역 앞이고 접수대에 번역 태블릿이 있어요." },
    { name: "디딤돌 정형외과·내과", address: "東大阪市長堂1-7-12", hours_text: "09:00–12:00, 16:30–19:30\n일요일 휴진",
      description: "허리와 무릎 통증, 재활 치료를 봐요. 후세역에서 걸어서 2분이에요." },
  ],
  real_estate: [
    { name: "나루 부동산", address: "大阪市西区北堀江1-10-7 5F", hours_text: "10:00–19:00\n수요일 휴무",
      description: "보증인 없이 계약할 수 있는 원룸을 소개해요. 계약서는 한국어로 한 줄씩 설명해 드려요." },
    { name: "첫집 하우징", address: "大阪市浪速区大国1-5-9", hours_text: "매일 10:00–18:30",
      description: "워홀과 유학생을 위한 가구 딸린 원룸이 많아요. 입국 전에 영상 통화로 방을 볼 수 있어요." },
    { name: "둥지 리로케이션", address: "大阪市中央区本町3-5-11 9F", hours_text: "평일 09:00–18:00",
      description: "주재원 가족의 법인 계약을 맡아요. 학군 상담과 전기, 가스 개통도 도와드려요." },
    { name: "마당 셰어하우스", address: "大阪市浪速区桜川2-13-4", hours_text: "상담 11:00–19:00",
      description: "한 달부터 살 수 있는 셰어하우스 네 채를 운영해요. 난바까지 자전거로 5분이에요." },
    { name: "가와베 주택", address: "大阪市淀川区十三本町1-11-6", hours_text: "09:30–18:30\n수요일 휴무", korean_spoken: false,
      description: "주소역 주변의 원룸과 반려동물을 키울 수 있는 집을 소개해요. 쉬운 일본어로 상담해요." },
  ],
  other: [
    { name: "장독대 한국마트", address: "大阪市生野区桃谷3-6-15", hours_text: "매일 09:00–19:00",
      description: "김치, 깻잎, 애호박, 냉동식품을 팔아요. 5,000엔 이상 사면 쓰루하시 근처는 배달해 드려요." },
    { name: "보따리 한국마트", address: "大阪市中央区東心斎橋1-16-2", hours_text: "매일 11:00–다음 날 01:00",
      description: "늦게까지 여는 한국 식품점이에요. 1인분 반찬과 라면 종류가 많아요." },
    { name: "길잡이 행정서사 사무소", address: "大阪市西区新町1-9-14 6F", hours_text: "평일 09:30–18:00",
      description: "비자 갱신과 변경, 영주권 신청 서류를 맡아요. 첫 상담 30분은 무료예요." },
    { name: "제비 국제택배", address: "大阪市浪速区日本橋4-12-8", hours_text: "10:00–19:00\n일요일 휴무",
      description: "귀국 이삿짐을 상자 하나부터 한국으로 보내요. 오사카 시내는 집으로 가지러 가요." },
    { name: "책방 갈피", address: "大阪市住吉区長居東4-6-9", hours_text: "12:00–20:00\n월요일 휴무",
      description: "한국 소설과 그림책을 읽을 수 있는 북카페예요. 토요일마다 언어 교환 모임이 열려요." },
    { name: "두바퀴 자전거", address: "大阪市港区弁天1-4-10", hours_text: "10:00–19:00", status: "pending",
      description: "중고 자전거를 팔고 고쳐요. 방범 등록도 그 자리에서 해 드려요." },
    { name: "찰칵 사진관", address: "大阪市浪速区元町1-8-5", hours_text: "10:00–18:00\n화요일 휴무", status: "pending",
      description: "여권, 재류카드, 이력서 사진을 규격에 맞춰 찍어 드려요." },
    { name: "한소절 노래방", address: "大阪市中央区千日前2-7-3", hours_text: "18:00–다음 날 05:00", status: "rejected",
      description: "한국 최신곡이 매주 들어와요." },
  ],
};
