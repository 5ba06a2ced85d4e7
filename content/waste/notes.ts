// Sentences that several items share. Each states a rule of the city's list or of a stream.

// Size limits
/** Ends every note that routes an oversized item of another stream to bulky waste. */
export const BULKY_ROUTE = "대형 쓰레기이고, 수수료는 예약할 때 확인해요.";
export const OVERSIZE = `30cm가 넘으면 ${BULKY_ROUTE}`;
export const SMALL = `가장 긴 쪽이 30cm 이하면 일반 쓰레기예요. 넘으면 ${BULKY_ROUTE}`;
export const FOLDED = `접어서 30cm 이하면 일반 쓰레기예요. 접어도 넘으면 ${BULKY_ROUTE}`;
export const ROD = `길이가 1m 이하면 일반 쓰레기예요. 넘으면 ${BULKY_ROUTE}`;
export const METAL_PAN = `손잡이를 빼고 30cm 이하면 캔, 병과 같은 봉투에 넣어요. 넘으면 ${BULKY_ROUTE}`;
export const OTHER_PAN = `손잡이를 빼고 30cm 이하면 일반 쓰레기예요. 넘으면 ${BULKY_ROUTE}`;
export const FOLD = "30cm 이하로 접어서 내요.";
export const BATCHES = "한꺼번에 많이 내면 유료 수거가 될 수 있으니 조금씩 나눠 내요.";

// Preparation
export const SHARP = "두꺼운 종이에 싸고 봉투에 ‘キケン’(위험)이라고 적어요.";
export const GLASS = `깨지지 않았어도 ${SHARP}`;
export const WRAP = "두꺼운 종이에 싸서 봉투에 넣어요.";
export const DRAIN = "물기를 충분히 빼고 버려요.";
export const EMPTY = "속을 비워요.";
export const EXTINGUISH = "물에 담가 불을 완전히 끄고 버려요.";
export const PET_WASTE = "배설물을 치우고 오물을 닦아 내요.";

// Regular waste
export const REGULAR = "일반 쓰레기 봉투에 넣어요.";
export const FOOD = "음식물만 따로 걷지 않아요. 물기를 빼서 일반 쓰레기 봉투에 함께 넣어요.";
export const EVEN_METAL = "금속으로 된 것도 일반 쓰레기로 내요.";
export const NOT_CLOTHES = "의류 수거에서 받지 않으니 일반 쓰레기로 내요.";
export const NOT_PAPER = "종이로 재활용하지 않으니 일반 쓰레기로 내요.";
export const SOILED_PAPER = "냄새나 얼룩이 밴 종이는 재활용하지 않으니 일반 쓰레기로 내요.";
export const IF_PLASTIC = "전부 플라스틱으로 된 것은 플라스틱으로 내요.";
export const IF_CUT = "전부 플라스틱인 것을 30cm 이하로 잘랐다면 플라스틱으로 내요.";

// Recyclables
export const WITH_CANS = "캔, 병과 같은 봉투에 넣어요.";
export const METAL = `30cm 이하의 금속 제품은 ${WITH_CANS}`;
export const USED_BOTTLE = `내용물을 다 쓰고 ${WITH_CANS}`;
export const RETURNABLE = `되도록 판매점에 돌려줘요. 버릴 때는 ${WITH_CANS}`;
export const SPRAY =
  "끝까지 쓰고 구멍은 뚫지 마세요. 캔, 병과 섞지 말고 속이 보이는 봉투에 따로 담아요.";
export const WASH = "묻은 것을 씻어서 내요. 깨끗해지지 않으면 일반 쓰레기예요.";
export const PLASTIC = "플라스틱 봉투에 넣어요.";
export const PACKAGING = `속을 비우고 ${PLASTIC}`;
export const USE_UP = `내용물을 다 쓰고 ${PLASTIC} 내용물이 남으면 일반 쓰레기예요.`;
export const ALL_PLASTIC = "전부 플라스틱으로 된 것만 받아요. 다른 재질이 섞이면 일반 쓰레기예요.";
export const BY_MATERIAL =
  "전부 플라스틱이면 플라스틱으로, 금속이면 캔, 병과 함께 내요. 나무나 여러 재질로 된 것은 일반 쓰레기예요.";
export const OFF_BOTTLE = `페트병에서 떼어 ${PLASTIC} 병과는 봉투가 달라요.`;
export const FLATTEN = "되도록 부피를 줄이고, 많으면 조금씩 나눠 내요.";
export const HANGER = "세탁소 옷걸이는 되도록 가게에 돌려줘요.";
export const OTHER_PAPER = "신문, 잡지, 골판지와 섞지 말고 ‘그 밖의 종이’끼리 모아요.";
export const WITH_MAGAZINES = "잡지와 함께 모아서 내요.";
export const CLOTHES =
  "종이와 섞지 말고 옷끼리 담아요. 더럽거나 가죽, 나일론으로 됐거나 솜이 든 것은 일반 쓰레기예요.";
export const REUSABLE_CLOTHES =
  "입을 만한 것은 환경사업센터에 가져가거나 방문 수거를 신청해요. 동네 집단 회수에서 받으면 거기에, 그 밖에는 종이·의류 수거일에 내요.";

// Bulky waste
export const BOOK = "예약하고 수수료를 낸 뒤, 수거일 아침 8시 30분까지 내놓아요.";
export const LARGE = "30cm가 넘으면 대형 쓰레기로 예약해서 내요.";
export const BY_SIZE = `${LARGE} 수수료는 크기에 따라 달라요.`;
export const CARPET = `직물 카펫의 수수료예요. ${BOOK}`;
export const MATTRESS = `침대 프레임은 수수료를 따로 내요. ${BOOK}`;
export const TABLE = "상판의 가장 긴 쪽 길이에 따라 수수료가 다르니 재 보고 예약해요.";
export const KEROSENE = "등유를 비우고 건전지를 빼요. 남은 등유는 판매점이나 주유소에 문의해요.";

// Appliances and batteries
export const PAID_COURIER = "유료 택배 회수로 재활용할 수 있어요.";
export const COURIER = `${PAID_COURIER} 택배로 보내지 못할 때는 30cm 이하면 일반 쓰레기예요. 넘으면 ${BULKY_ROUTE}`;
export const COURIER_OR_REGULAR = `${PAID_COURIER} 택배로 보내지 못하면 일반 쓰레기로 내요.`;
export const COURIER_OR_BULKY = `${PAID_COURIER} 택배로 보내지 못하면 대형 쓰레기로 예약해요.`;
export const APPLIANCE = `${COURIER_OR_BULKY} 30cm 이하면 일반 쓰레기로 내요.`;
export const SEWING_MACHINE = `전동식은 ${COURIER_OR_BULKY} 전동식이 아닌 것도 대형 쓰레기예요.`;
export const SLOT = "소형 가전 회수함에 넣어요. 회수함에 낼 수 없으면 일반 쓰레기로 내요.";
export const SLOT_BATTERY =
  "소형 가전 회수함에 넣어요. 회수함에 낼 수 없으면 전지를 빼고 일반 쓰레기로 내요.";
export const REMOVE_BATTERY = "전지는 빼서 따로 재활용해요.";
export const REMOVE_RECHARGEABLE =
  "전지는 빼서 재활용하고, 충전지는 판매점의 회수함이나 충전지 회수로 내요.";
export const BUILT_IN = "충전지를 뺄 수 없는 제품은 봉투에 넣지 말고 통째로 충전지 회수로 내요.";
export const SLOT_RECHARGEABLE = `${SLOT_BATTERY} 뺀 충전지는 판매점의 회수함이나 충전지 회수로 내요. ${BUILT_IN}`;
const FIRE_RISK = "불이 날 수 있으니 쓰레기봉투에 절대 넣지 마세요.";
const CITY_BATTERY_BOX = "환경사업센터의 회수함에 넣거나, 센터에 방문 수거를 신청해요.";
export const RECHARGEABLE = `${FIRE_RISK} 판매점의 JBRC 회수함이나 ${CITY_BATTERY_BOX}`;
export const E_CIGARETTE = `${FIRE_RISK} 일본담배협회의 회수 매장에 가져가거나, ${CITY_BATTERY_BOX}`;
export const REFRIGERANT = "프레온 가스(フロン類)가 든 제품은 시에서 수거하지 않아요.";
export const DROP_OFF = "구청 등 수거 거점의 회수함에 넣어요. 가져갈 수 없으면 일반 쓰레기로 내요.";
export const MERCURY = "쓰레기봉투에 넣지 말고, 사는 구를 맡은 환경사업센터에 가져가요.";
export const COMPUTER =
  "대형 쓰레기가 아니라 컴퓨터 재활용 회수로 내요. 신청 방법은 제조사나 오사카시에 확인해 주세요.";
export const WITH_PERIPHERALS = "딸린 키보드, 마우스, 케이블, 스피커도 함께 내요.";

// Not collected
export const APPLIANCE_ACT =
  "가전 리사이클법 대상이라 대형 쓰레기로 낼 수 없어요. 산 가게나 새로 사는 가게에 맡기거나, 우체국에서 리사이클 요금을 내고 지정 인수 장소에 가져가요. 요금은 가게에 확인해 주세요.";
export const NOT_COLLECTED = "시에서 가져가지 않아요.";
export const SELLER = `${NOT_COLLECTED} 판매점이나 제조사에 문의해 주세요.`;
export const CHEMICAL_SELLER = `${NOT_COLLECTED} 판매점, 제조사나 주유소에 문의해 주세요.`;
export const FUEL_SELLER = `${NOT_COLLECTED} 판매점이나 주유소에 문의해 주세요.`;
