import type { Source } from "@/content/source";

/** The sources of the steps that have no guide. */
// prettier-ignore
export const STEP_SOURCES = {
  residentRecord: { name: "오쓰시 외국인 주민표 안내", url: "https://www.otsu-city-callcenter.jp/faq/detail.aspx?id=486", readOn: "2027-01-09" },
  overseasRegistration: { name: "외교부 재외국민등록 안내(주애틀랜타 총영사관)", url: "https://overseas.mofa.go.kr/us-atlanta-ko/brd/m_26349/view.do?page=1&seq=93", readOn: "2027-01-09" },
  overseasReports: { name: "재외국민의 변경·귀국 신고 기한(bizdaily.net)", url: "https://www.bizdaily.net/news/article.html?no=29021", readOn: "2027-01-09" },
  overseasCallCenter: { name: "재외국민등록 문의처(미주중앙일보)", url: "https://news.koreadaily.com/2023/11/16/society/generalsociety/20231116212214156.html", asOf: "2023-11-16" },
  commuterPass: { name: "신슈대학 통학 정기권 안내", url: "https://www.shinshu-u.ac.jp/campus_life/studentsupport/life/ticket.html", readOn: "2027-01-09" },
  commuterPassSchools: { name: "통학 정기권의 구입 조건(kitaten.tokyo)", url: "https://www.kitaten.tokyo/2018/03/tuugakuteiki.html", asOf: "2018-03-01" },
  amusementPermit: { name: "풍속영업 허가증의 게시 의무(nextlife-office.com)", url: "https://nextlife-office.com/2018/03/13/huzokueigyou-kyoka-posting-permit/", asOf: "2018-03-13" },
  workVisa: { name: "기술·인문지식·국제업무의 학력과 경력 요건(miyamashinji.jp)", url: "https://miyamashinji.jp/?p=1617", readOn: "2027-01-09" },
  workVisaPay: { name: "국제업무의 경력과 급여 요건(lighthouse88.com)", url: "https://work.lighthouse88.com/working-visa-esi/international-services", readOn: "2027-01-09" },
  pensionAgreement: { name: "한일 사회보장협정 해설(koreabenri.com)", url: "https://koreabenri.com/%e7%a4%be%e4%bc%9a%e4%bf%9d%e9%9a%9c%e5%8d%94%e5%ae%9a/", readOn: "2027-01-09" },
  pensionCertificate: { name: "일본연금기구 파견 근로자의 적용 증명서 안내", url: "https://www.nenkin.go.jp/service/shaho-kyotei/shikumi/nijukanyuboshi/20120802-02.html", asOf: "2024-07-01" },
  applianceRecycling: { name: "가시와라시 가전 리사이클 안내", url: "https://www.city.kashiwara.osaka.jp/docs/2014051500035/", readOn: "2027-01-09" },
  affiliationOnReturn: { name: "돗토리대학 소속 기관 신고 안내", url: "http://www.ciatu.tottori-u.ac.jp/ja/students-immigration4", readOn: "2027-01-09" },
  affiliationExemption: { name: "조사이국제대학 졸업 후 절차 안내", url: "https://www.jiu.ac.jp/eng/lsc/info/detail/id=17954", readOn: "2027-01-09" },
  accountClosure: { name: "시치주시치은행 외국인 고객 안내", url: "https://www.77bank.co.jp/oshirase/gaikokuseki.html", readOn: "2027-01-09" },
} satisfies Record<string, Source>;
