import { ALERT_TERMS, COMMON_WORD_GROUPS } from "@/content/disaster/terms";
import { readAlert } from "@/services/disaster/alertReader";
import { mayApply } from "@/services/disaster/alertStatus";

const SPELLINGS = ALERT_TERMS.flatMap(({ ja, aliases = [] }) =>
  [ja, ...aliases].map((spelling) => [spelling, ja]),
);

const listTerms = (text) => readAlert(text).findings.map(({ term }) => term.ja);
const getStatus = (text, ja) => readAlert(text).findings.find(({ term }) => term.ja === ja)?.status;

describe("the dictionary", () => {
  test("reads each spelling as its own term alone", () => {
    for (const [spelling, ja] of SPELLINGS) expect(listTerms(spelling)).toEqual([ja]);
  });

  test("has every word that is offered for tapping", () => {
    const words = COMMON_WORD_GROUPS.flatMap((group) => group.words);
    expect(SPELLINGS.map(([spelling]) => spelling)).toEqual(expect.arrayContaining(words));
  });

  test("never says that the user is safe", () => {
    expect(JSON.stringify(ALERT_TERMS)).not.toMatch(/안전해|안전합|안심|괜찮/);
  });
});

test.each([
  ["緊急地震速報\n和歌山県南方沖で地震発生。強い揺れに備えてください。（気象庁）", "緊急地震速報"],
  [
    "避難指示（警戒レベル４）\n淀川が氾濫するおそれがあるため、危険な場所から全員避難してください。",
    "避難指示",
  ],
  ["【警戒ﾚﾍﾞﾙ３】高齢者等避難を発令しました。", "警戒レベル3"],
  ["高齢者等避難を発令。避難に時間のかかる方は避難してください。", "高齢者等避難"],
  ["警戒レベル　４", "警戒レベル4"],
  ["避難指示の区域に緊急安全確保を発令しました。", "緊急安全確保"],
  ["大阪市にレベル４大雨危険警報を発表しました。", "レベル4大雨危険警報"],
  ["大阪府に大雨特別警報を発表", "レベル5大雨特別警報"],
  ["【警戒レベル４相当情報［洪水］】大和川", "警戒レベル4相当"],
  ["大津波警報が発表されました。ただちに高台へ避難してください。", "大津波警報"],
  ["沿岸に大\n津波警報を発表", "大津波警報"],
  ["沿岸に津波\r\n警\u200b報を発表", "津波警報"],
  ["大阪府北部で震度６弱", "震度6弱"],
  ["ミサイル発射。建物の中、又は地下に避難して下さい。", "ミサイル"],
  ["津波注意報を解除しました。大阪府に津波警報を発表しました。", "津波警報"],
  ["大津波警報を津波注意報に切り替えました。", "津波注意報"],
  ["警戒レベル３から４に引き上げました。", "警戒レベル4"],
  ["淀川が避難判断水位に到達しました。", "避難判断水位"],
  ["噴火警戒レベル４", "噴火"],
])("the most urgent term of %j is %s", (text, expected) => {
  expect(listTerms(text)[0]).toBe(expected);
});

test.each([
  ["津波警報を解除しました。", "津波警報", "lifted"],
  ["避難指示解除\n避難指示は、１０時３０分をもってすべて解除されました。", "避難指示", "lifted"],
  ["警戒レベル４「避難指示」を解除しました。", "警戒レベル4", "lifted"],
  ["暴風警報と洪水警報は解除されました。", "暴風警報", "lifted"],
  ["高齢者等避難を解除し、避難指示を発令しました。", "高齢者等避難", "lifted"],
  ["先ほどの緊急地震速報を取り消します。", "緊急地震速報", "cancelled"],
  ["津波警報から津波注意報に切り替えました。", "津波警報", "replaced"],
  ["この地震による津波の心配はありません。", "津波", "negated"],
  ["震度４　津波なし", "津波", "negated"],
  ["震度３　津波の心配なし", "津波", "negated"],
  ["現在、避難指示は発令されていません。", "避難指示", "negated"],
  ["避難の必要はありません。", "避難", "negated"],
  ["直ちに避難する必要はありません。", "避難", "negated"],
  ["今後、避難指示を発令する可能性があります。", "避難指示", "conditional"],
  ["市町村からの避難指示等に留意してください。", "避難指示", "conditional"],
  ["特別警報に切り替える可能性の高い警報", "特別警報", "conditional"],
  ["警報級の可能性", "警報", "conditional"],
  ["津波警報が一部解除されました。", "津波警報", "mixed"],
  ["北区の避難指示を解除しました。港区に避難指示を発令しました。", "避難指示", "mixed"],
  ["高齢者等避難を解除し、避難指示を発令しました。", "避難指示", "mentioned"],
  ["津波注意報から津波警報に切り替えました。", "津波警報", "mentioned"],
  ["この地震による津波の心配はありません。", "地震", "mentioned"],
])("in %j, %s is %s", (text, ja, expected) => {
  expect(getStatus(text, ja)).toBe(expected);
});

test.each([
  ["津波警報が解除されるまで安全な場所から離れないでください。", "津波警報"],
  ["津波警報が解除\nされるまで離れないでください。", "津波警報"],
  ["津波警報が解除", "津波警報"],
  ["津波警報解除まで戻らないこと。", "津波警報"],
  ["津波警報解除\n後も海に近づかないでください。", "津波警報"],
  ["津波警報はまだ解除されていません。", "津波警報"],
  ["津波警報は解除しません。", "津波警報"],
  ["津波警報が解除されましたら、お知らせします。", "津波警報"],
  ["津波警報は解除されましたか？", "津波警報"],
  ["「津波警報を解除しました」という情報は誤りです。", "津波警報"],
  ["「津波警報を解除しました。」は誤報でした。", "津波警報"],
  ["避難指示の解除は未定です。", "避難指示"],
  ["避難指示を解除する予定です。", "避難指示"],
  ["水位が下がり次第、避難指示を解除します。", "避難指示"],
  ["避難指示の解除を取り消します。", "避難指示"],
  ["港区以外の避難指示を解除しました。", "避難指示"],
  ["北区の避難指示を解除しました。港区は継続中です。", "避難指示"],
  ["和歌山県に大津波警報、津波注意報は解除しました。", "大津波警報"],
  ["大津波警報　津波注意報を解除しました。", "大津波警報"],
  ["【発表】暴風警報【解除】強風注意報", "暴風警報"],
  ["発表：津波警報　解除：津波注意報", "津波警報"],
  ["発表\n津波警報\n解除\n津波注意報", "津波警報"],
  ["沖合で高い津波を観測したため大津波警報・津波警報を切り替えました。", "大津波警報"],
  ["津波の心配がないとは言えません。", "津波"],
  ["津波の心配がない\n場所へ移動してください。", "津波"],
  ["津波のおそれがあります。時間がありません。", "津波"],
  ["小さな津波の可能性がありますが、被害をもたらす津波の心配はありません。", "津波"],
  ["沿岸部以外では津波の心配はありません。", "津波"],
])("in %j, %s is not reported as over", (text, ja) => {
  expect(mayApply(getStatus(text, ja))).toBe(true);
});

test.each([
  ["【訓練】大津波警報発表。これは訓練です。実際の災害ではありません。", "drill"],
  ["訓練通報（大阪８８０万人訓練）\n大阪府に大津波警報が発表されました。", "drill"],
  ["これは、Ｊアラートのテストです。", "drill"],
  ["大津波警報。これは訓練ではありません。", "not_drill"],
  ["これは訓練\nではありません。", "not_drill"],
  ["【訓練】これは訓練です。\n緊急地震速報。これは訓練ではありません。", "not_drill"],
  ["地震が発生したため、本日の訓練は中止します。", "unclear"],
  ["【訓練】は中止します。津波警報が発表されました。", "unclear"],
  ["日頃の訓練どおりに避難してください。", "unclear"],
  ["津波警報が発表されました。", undefined],
])("the drill status of %j is %s", (text, expected) => {
  expect(readAlert(text).drillStatus).toBe(expected);
});

test.each([
  ["緊急地震速報。津波注意報を発表しました。", "tsunami"],
  ["震度５強。この地震による津波の心配はありません。", "earthquake"],
  ["警戒レベル４。淀川が氾濫するおそれがあります。", "flood"],
  ["警戒レベル４　避難指示", undefined],
])("the hazard of %j is %s", (text, expected) => {
  expect(readAlert(text).hazard).toBe(expected);
});

test.each(["", "안녕하세요", "本日は晴天なり"])("%j has no known term", (text) => {
  expect(listTerms(text)).toEqual([]);
});
