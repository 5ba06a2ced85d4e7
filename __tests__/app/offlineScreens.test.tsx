import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";

import { listDeadlineSteps } from "@/content/checklists/deadlines";
import { setTick } from "@/stores/checklists/checklists";
import { saveChecklistSettings } from "@/stores/checklists/settings";
import { loadStores } from "@/stores/registry";
import { fillField, pressButton, pressByRole } from "@/test-utils/interactions";
import { fillSearchBar, pressAlertButton } from "@/test-utils/nativeControls";
import { renderApp } from "@/test-utils/renderApp";

jest.mock("expo-crypto", () => jest.requireActual("@/test-utils/nodeCrypto"));

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadStores(jest.fn());
});

test("with no cache, Home's cards say that their values are unavailable", async () => {
  renderApp("/");
  expect(await screen.findByText("환율 정보 없음")).toBeVisible();
  expect(await screen.findByText("날씨 정보 없음")).toBeVisible();
});

test("a search that could not reach the server does not claim to have no results", async () => {
  renderApp("/search");
  await fillSearchBar("무엇이든 찾아보세요", "zzqqxx");
  expect(await screen.findByText("장소와 글은 불러오지 못했어요")).toBeVisible();
  expect(screen.queryByText("검색 결과가 없어요")).toBeNull();
});

test("the size chart converts shoe sizes", async () => {
  renderApp("/sizes");
  await pressByRole("checkbox", "신발");
  expect(screen.getByLabelText("한국 (mm) 245, 일본 (cm) 24.5")).toBeVisible();
});

test.each([
  ["the fridge in the waste dictionary", "/waste/1028"],
  ["the leaving checklist's appliance step", "/step/leaving-appliances"],
])("%s opens the form for a trade post", async (_source, url) => {
  renderApp(url);
  await pressButton(/^중고로 팔거나 나누기/);
  expect(await screen.findByLabelText("가격 (엔)")).toBeVisible();
});

describe("checklists", () => {
  test("a step shared by two checklists has one tick", async () => {
    renderApp("/checklists");
    await pressByRole("checkbox", "전입신고");
    await pressButton("바꾸기");
    await pressByRole("radio", "주재원");
    expect(screen.getByRole("checkbox", { name: "전입신고" })).toBeChecked();
  });

  test("an advised date on which the office is closed is not called the last day", async () => {
    // Both this date and the advised one, a week before it, are Saturdays.
    saveChecklistSettings({ departure: "2027-12-25" });
    renderApp("/leaving");
    const row = await screen.findByRole("checkbox", { name: "건강보험·연금 정리" });
    expect(row).not.toHaveTextContent(/마지막 날/);
  });

  test("with every deadline met, the deadlines screen says that none remains", async () => {
    saveChecklistSettings({ move_in: "2027-01-03" });
    for (const { id } of listDeadlineSteps("student")) setTick(id, true);
    renderApp("/deadlines");
    expect(await screen.findByText("남은 기한이 없어요")).toBeVisible();
  });

  test.each([
    ["정착 준비", "전입신고부터 은행 계좌까지"],
    ["귀국 준비", "떠나기 전에 정리할 일"],
  ])("My describes %s while it has no ticks", async (title, description) => {
    renderApp("/my");
    const row = await screen.findByRole("button", { name: description });
    expect(row).toHaveTextContent(title, { exact: false });
  });
});

describe("waste", () => {
  test("a search for non-burnable waste says that the city has no such collection", async () => {
    renderApp("/waste");
    await fillSearchBar("버릴 물건 (한국어, 일본어)", "안 타는 쓰레기");
    expect(await screen.findByText(/수거가 따로 없어요/)).toBeVisible();
  });

  test("the bulky stream leads to the booking steps", async () => {
    renderApp("/waste");
    await pressByRole("checkbox", "대형 쓰레기");
    await pressButton("예약하는 방법");
    expect(await screen.findByRole("button", { name: /06-6530-1530 전화 걸기$/ })).toBeVisible();
  });
});

describe("emergency", () => {
  test("a large Japanese card is three taps from Home", async () => {
    renderApp("/");
    await pressButton("긴급 전화");
    await pressButton(/^보여 주는 카드/);
    await pressButton("구급차를 불러 주세요.");
    expect(screen.UNSAFE_getAllByProps({ title: "보여 주기" })).not.toHaveLength(0);
    expect(screen.getByText("救急車")).toBeVisible();
  });

  test("the 119 script is in Hangul", async () => {
    renderApp("/");
    await pressButton("긴급 전화");
    await pressButton(/^119에 할 말/);
    expect(screen.getByText(/^카지데스/)).toBeVisible();
  });

  test("the 119 script has a line for a child who swallowed something", async () => {
    renderApp("/help/119");
    expect(await screen.findByText("아이가 이물질을 삼켰어요.")).toBeVisible();
  });

  test("the data-only SIM notice opens the card that asks a bystander to call", async () => {
    renderApp("/emergency");
    await pressButton(/^데이터 전용 유심/);
    expect(screen.getByText("제 전화가 안 돼요. 대신 걸어 주세요.")).toBeVisible();
  });

  test("deleting the address leaves an empty form", async () => {
    renderApp("/help/address");
    await fillField("일본어 주소", "大阪市浪速区日本橋3-1-1 201号室");
    await pressButton("저장");
    await pressButton("주소 삭제");
    await pressAlertButton("삭제");
    expect(await screen.findByLabelText("일본어 주소")).toHaveDisplayValue("");
  });
});
