/** Comma-separated patterns of word beginnings, then the pages that answer them. The first page is the default. */
type NeedRow = [stems: string, ...hrefs: string[]];

export const HOSPITALS = "/help/hospitals?department=";
export const PEDIATRICS_HREF = `${HOSPITALS}pediatrics`;
const OTHER_CARE_HREFS = [
  PEDIATRICS_HREF,
  "/guides/drugstore",
  "/guides/places/after_hours_clinic",
];
/** A shop repairs these, not the landlord. */
export const REPAIRABLE_GOODS =
  "(?:폰|액정|노트북|컴퓨터|시계|구두|안경|자전거|캐리어|카메라|패드|바퀴|타이어)";
/** Ordering these means finding a shop, not asking how to order. */
export const MADE_TO_ORDER_GOODS = "(?:케이크|떡|도시락|반찬|김치)";
const OUTING_HREFS = [
  ...["dotonbori", "umeda", "tennoji", "osaka-castle", "tsuruhashi"].map(
    (id) => `/itineraries/${id}`,
  ),
  ...["kyoto", "nara", "kobe"].map((id) => `/guides/${id}`),
  "/sights/housing-museum",
];

/**
 * Words that state a need whatever its subject: 열쇠 잃어버림 is about a loss, not about keys. Only
 * Home's search reads them. The first matching row applies, and a space in a stem is optional.
 */
// prettier-ignore
export const NEEDS: readonly NeedRow[] = [
  ["화상 입, 화상을, 데었, 데였, 삼켰, 삼킴, 목에 걸, 열?경련, 열성 경련, 경기를 (?:[하한할함합해했]|일으), 발작, 기절, 쓰러, 의식 없, 의식이, 숨을 못, 숨이 안, 숨 못, 호흡 곤란, 피가, 피 나, 출혈, 베였, 베임, 부딪, (?:머리|이마|얼굴|눈썹|입술|턱|팔|손|손가락|무릎|다리|발|피부|살)[이가]? 찢어, 치였, 사고가? [났당], 사고가 나, 사고 나[면서], (?:침대|계단|의자|소파)에서 (?:떨어|굴), 감전, 진통(?![제약]| 소염| 효과), 스토[킹커], 화재(?! 보험), 불이? 났, 불이? 나[요면서], 가스 냄새, 가스 누출, 가스 새, 가스가 새, 타는 냄새, 갇혔, 갇힘, 실종, 폭력, 폭행, 때려(?! [치쳐]), 때림, 성희롱, 괴롭, 위협, 납치, 더위 먹, 도둑이? 들, 따라와, 쫓아와", "/emergency"],
  ["잃어버, 잃어 버, (?<!(?:어|말|한글|단어) )잊어버, 잃었, 분실, 두고, 놓고, 놔두고, 없어졌, 없어짐, 사라졌, 사라짐, 도난, 도둑, 훔쳐, 털렸, 털림, 주웠", "/guides/lost-wallet", "/guides/lost-passport", "/guides/lost-residence-card", "/guides/my-number", "/guides/health-insurance", "/my", "/guides/bicycle", "/guides/home-trouble", "/show/phrase_095", "/emergency"],
  ["(?:기침|두통|치통|설사|변비|콧물|배탈|몸살|무좀)약", "/guides/drugstore"],
  ["이가 아, 이가 깨, 이가? 시[려리린], 이가 부러, 이가 빠, 이 아파, 이 아플, 이 빠, 이 깨, 이빨, 치아, 어금니, 앞니, 잇몸, 치통, 사랑니", `${HOSPITALS}dentistry`, "/guides/drugstore"],
  ["충혈, 눈이? (?:아[파프픈플]|가려|간지|따가|부[어었]|빨개), 눈곱, 다래끼", `${HOSPITALS}ophthalmology`, ...OTHER_CARE_HREFS],
  ["귀가? (?:아[파프픈플]|먹먹), 이명, 귀가 안, 코막힘, 코가 막, 코피, 목이 부, 목 부, 편도선, 편도염", `${HOSPITALS}ent`, ...OTHER_CARE_HREFS],
  ["피부가? [뒤트빨], 두드러기, 습진, 가려워, 가려움, 가렵, 간지러, 발진, 땀띠, 무좀, 뾰루지, 머릿니, 사마귀, 물사마귀, 물렸, 물림, 쏘였, 쏘임", `${HOSPITALS}dermatology`, ...OTHER_CARE_HREFS],
  ["삐었, 삐끗, 삠, 접질, 다쳤, 다침, 넘어졌, 넘어짐, 낙상, 골절, 인대, 근육통, 다리 아, 허리가, 허리 아, 무릎이, 무릎 아, 발목이, 발목 아, 손목이, 손목 아, 어깨가, 어깨 아, 부러졌, 팔이? 빠", `${HOSPITALS}orthopedics`, ...OTHER_CARE_HREFS, "/guides/part-time-work"],
  ["열감, 열 몇, 열 안, 열 \\d, 황달, 분수토, 위가 아, 수액, 링거, 미열, 가래, 토하, 토를, 토할, 아파요, 아파서, 배 아, 배가 아, 머리 아, 머리가 아, 목 아, 목이 아, 아프다, 아프고, 아프면, 아픈, 아픔, 열나, 열 날, 열 남, 열이, 열 나, 고열, 발열, 기침, 콧물, 오한, 설사, 구토, 토해, 토했, 토함, 체했, 체함, 배탈, 복통, 두통, 변비, 속이, 속 쓰, 소화 불량, 어지러, 메스꺼, 울렁, 감기 걸, 감기 기운, 몸살, 위염, 인후통, 노로, 독감(?! (?:예방|주사|접종)), 코로나, 장염", `${HOSPITALS}internal`, ...OTHER_CARE_HREFS],
  ["아플, 아파, 아프", "/guides/seeing-a-doctor", ...OTHER_CARE_HREFS],
  ["잠이 안, 잠 안, 잠을 못, 불안해, 향수병, 죽고 싶, 자살, 자해, 번아웃", `${HOSPITALS}psychiatry`, "/guides/drugstore"],
  ["낳으, 낳고, 낳았, 낳을", "/guides/childbirth"],
  ["숙취, 생리통, 멀미, 안약, 인공 눈물, 연고, 반창고, 소독약, 영양제, 비타민", "/guides/drugstore"],
  ["비 올 때, 비 오는 날, 비 오면 뭐, 비 오는데 어디", "/sights/housing-museum", "/weather", "/guides/bicycle"],
  ["뭐 하지, 뭐 할까, 뭐 하고, 심심, ^놀러, 놀 만, (?:갈|들를|좋아할) (?:만한 )?[곳데](?![이가도]? 없), [놀볼]거리, ^(?:애|아이|아기)들?이?랑(?: 오사카)?$, 가(?:봐)?야 (?:할|[하되]는) [곳데], 어디 (?:가지|갈까|가$), (?<!혼[밥술] )할 만한", "/sights", ...OUTING_HREFS],
  ["날씨, 우산 챙, 우산 필요, 우산 가져, 우산 들고, 입어야, (?:패딩|코트|외투|긴팔|반팔) (?:필요|챙|언제), \\d+월 (?:패딩|코트|반팔|옷), 뭐 입, 입고 가, 입을까, 널어, (?:오늘|내일) 빨래, (?:아침|낮|저녁|밤|오늘|내일|\\d+월) 기온, 추워, 추운, 춥, 더워, 더운, 덥, 쌀쌀, (?<!열 )몇 도, 비 소식, 눈 소식, 비 오, 비 와(?![코호]), 비 올, 눈 오, 눈 올, 더울, 추울", "/weather"],
  [`(?<!${REPAIRABLE_GOODS}.? )(?:고장|망가|수리), 온수가? 안, 막혔, 막힘, 물이 새, 물 새, 물 샘, 누수, 뜨거운 물이? 안, 물 떨어, 에어컨 안, 에어컨이 안, 천장에, 안 켜, 작동 안, 물이 안, 물 안, 문이 안, 문 안, 문이 잠, 문 잠`, "/guides/home-trouble"],
  ["수도", "/guides/utilities", "/guides/home-trouble", "/step/leaving-utilities"],
  ["짤렸, 짤림, 잘렸, 잘림, 해고, 떼먹, 떼였, 체불", "/guides/unpaid-wages"],
  ["사기 당, 바가지 [당썼씌], 사기를, 사기꾼, 사기인, 속았, 피싱, 사칭", "/guides/scams"],
  ["한국(?:에|으로)(?=.*(?:보내|보낼|부치))", "/guides/parcels", "/guides/remittance"],
  ["몇 병, 몇 보루, 몇 갑", "/guides/tax-free"],
  ["반입, 가져가도, 들고 가도, 가져와도", "/guides/entering-japan", "/guides/tax-free", "/guides/drugstore"],
  [`(?<!${MADE_TO_ORDER_GOODS} )주문, 시키는, 시킬 때`, "/learn/conversation/shopping"],
  ["알림이? (?:꺼|끄|켜|안)", "/my/pushes", "/learn/reminder", "/waste/days", "/keywords"],
  ["퀴즈", "/quiz", "/learn/ranking", "/learn/error-note"],
  ["사이즈, 치수, (?:신발|운동화|구두) \\d, 옷 \\d, 바지 \\d", "/sizes"],
  ["먹고 싶, 먹을 곳, 밥 먹, 먹을 데, 먹을 만, 뭐 먹, 맛있는, 배고, 잘 [곳데]", "/places"],
  ["어디서 사, 어디서 살, 어디서 팔, 어디 팔, [사파]는 곳, [사파]는 데, 싼 곳, 싼 데", "/places", "/guides/drugstore", "/guides/passes", "/guides/ic-card", "/guides/usj", "/guides/airport-to-city", "/step/travel-cash", "/step/travel-data", "/waste/bulky"],
  ["팔고 싶, 팔려, 팔 때, 사요, 가져가실, 필요하신", "/compose?board=trade", "/guides/renting"],
];
