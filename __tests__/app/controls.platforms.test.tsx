/** @jest-environment ./test-utils/losAngelesEnvironment.js */
import { router, Stack } from "expo-router";
import { act, fireEventAsync, renderRouter, screen } from "expo-router/testing-library";
import { Modal, Platform, TextInput } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { DialogHost } from "@/components/ui/DialogHost";
import { Field } from "@/components/ui/Field";
import { FormField } from "@/components/ui/FormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuButton";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import { TimeField } from "@/components/ui/TimeField";
import { nativeControls } from "@/device/controls/nativeControls";
import { useForm } from "@/hooks/ui/useForm";
import { DeviceContext } from "@/providers/DeviceContext";
import { formatMeetingTime } from "@/services/community/postFormat";
import { closeDialogs, confirm, createOwnerChoices } from "@/stores/ui/dialogs";
import { fillField, pressButton } from "@/test-utils/interactions";
import {
  cancelPicker,
  findNativeView,
  getLastAlert,
  pickDate,
  pickTime,
  pressAlertButton,
  selectMenuChoice,
  selectSegment,
} from "@/test-utils/nativeControls";
import { presentPageSheet } from "@/test-utils/modalMock";

function renderControl(control) {
  const Route = () => (
    <DeviceContext value={{ controls: nativeControls }}>
      {control}
      <DialogHost />
    </DeviceContext>
  );
  renderRouter({ _layout: () => <Stack />, index: Route, other: () => null });
}

const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  closeDialogs();
});

describe("confirm", () => {
  let result;
  beforeEach(async () => {
    renderControl(null);
    await act(async () => {
      result = confirm({ title: "삭제할까요?", label: "삭제", destructive: true });
    });
  });

  test("resolves true for the action button", async () => {
    await pressAlertButton("삭제");
    expect(await result).toBe(true);
  });

  test("resolves false for the cancel button", async () => {
    await pressAlertButton("취소");
    expect(await result).toBe(false);
  });

  test("resolves false when the alert is dismissed without a button", async () => {
    await act(async () => getLastAlert().options.onDismiss());
    expect(await result).toBe(false);
  });
});

test("a menu runs only the selected choice", async () => {
  const choices = createOwnerChoices(
    () => onChange("edit"),
    () => onChange("delete"),
  );
  renderControl(<MenuButton label="글 메뉴" choices={[false, ...choices]} />);
  await selectMenuChoice("삭제");
  expect(onChange.mock.calls).toEqual([["delete"]]);
});

test("a segment reports its value", async () => {
  renderControl(<Segments labels={{ qa: "질문", trade: "중고" }} value="qa" onChange={onChange} />);
  await selectSegment("중고");
  expect(onChange).toHaveBeenCalledWith("trade");
});

describe("a date field in Los Angeles", () => {
  beforeEach(async () => {
    renderControl(<DateField label="날짜" value="2027-03-01" onChange={onChange} />);
    await pressButton(/^날짜, /);
  });

  test("opens the picker on the field's date", async () => {
    const { props } = await findNativeView((props) => props.onDateChange ?? props.onDateSelected);
    expect(props).toMatchObject(
      Platform.select({
        android: { initialDate: Date.parse("2027-03-01T00:00:00Z") },
        ios: {
          selection: "2027-02-28T15:00:00.000Z",
          modifiers: expect.arrayContaining([expect.objectContaining({ value: "Asia/Tokyo" })]),
        },
      }),
    );
  });

  test("reports the picked date", async () => {
    await pickDate("2027-03-14");
    expect(onChange).toHaveBeenCalledWith("2027-03-14");
  });

  test("reports nothing when the picker is cancelled", async () => {
    await cancelPicker();
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe("a time field in Los Angeles", () => {
  beforeEach(() => renderControl(<TimeField label="시간" value="" onChange={onChange} />));

  test.each(["00:00", "02:30", "13:00"])("reports %s as picked", async (time) => {
    await pressButton(/^시간, /);
    await pickTime(time);
    expect(onChange).toHaveBeenCalledWith(time);
  });

  test("names Japan time", () => {
    expect(screen.getByText(/일본 시간/)).toBeOnTheScreen();
  });
});

test("a meetup's time names Japan time in Los Angeles", () => {
  expect(formatMeetingTime("2027-03-01T10:30:00Z")).toContain("19:30 (일본 시간)");
});

describe("a form sheet's native close request", () => {
  const onClose = jest.fn();
  const requestClose = () =>
    act(async () => void screen.UNSAFE_getByType(Modal).props.onRequestClose());

  function NameSheet() {
    const form = useForm({ initialValues: { name: "" }, schema: z.any(), onSubmit: jest.fn() });
    return (
      <FormSheet title="새 장소" form={form} onClose={onClose}>
        <FormField form={form} name="name" label="이름" />
      </FormSheet>
    );
  }

  beforeEach(() => renderControl(<NameSheet />));

  test("closes an unchanged form", async () => {
    await requestClose();
    expect(onClose).toHaveBeenCalled();
  });

  test("keeps a changed form open when the confirmation is cancelled", async () => {
    await fillField("이름", "난바");
    await requestClose();
    await pressAlertButton("취소");
    expect(onClose).not.toHaveBeenCalled();
  });
});

test.each([
  ["Segments", <Segments key="segments" labels={{ qa: "질문" }} value="qa" onChange={onChange} />],
  ["MenuButton", <MenuButton key="menu" label="메뉴" choices={[]} />],
  ["PickerField", <DateField key="date" label="날짜" value="" onChange={onChange} />],
])("%s throws inside a sheet", (componentName, control) => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  expect(() => renderControl(<Sheet title="선택">{control}</Sheet>)).toThrow(
    `${componentName} does not work inside Sheet`,
  );
  consoleError.mockRestore();
});

describe("a form sheet with a date field", () => {
  const getModals = () => screen.UNSAFE_queryAllByType(Modal);

  function DateSheet() {
    const form = useForm({ initialValues: {}, schema: z.any(), onSubmit: jest.fn() });
    return (
      <FormSheet title="새 일정" form={form} onClose={jest.fn()}>
        <DateField label="날짜" value="" onChange={onChange} />
      </FormSheet>
    );
  }

  test("reports the picked date", async () => {
    renderControl(<DateSheet />);
    await pressButton(/^날짜, /);
    await pickDate("2027-03-14");
    expect(onChange).toHaveBeenCalledWith("2027-03-14");
  });

  if (Platform.OS !== "ios") return;

  test("closes only after its picker when another screen opens", async () => {
    renderControl(<DateSheet />);
    await pressButton(/^날짜, /);
    await act(async () => router.push("/other"));
    const pickerSheet = await findNativeView((props) => "isPresented" in props);
    expect(pickerSheet.props.isPresented).toBe(false);
    expect(getModals().length).toBe(1);
    await cancelPicker();
    expect(getModals().length).toBe(0);
  });

  test("is presented again after a refused presentation, until it is shown", async () => {
    presentPageSheet.mockImplementationOnce(() => undefined);
    renderControl(<DateSheet />);
    await act(() => jest.advanceTimersByTimeAsync(1500));
    await act(() => jest.advanceTimersByTimeAsync(1500));
    expect(presentPageSheet).toHaveBeenCalledTimes(2);
  });
});

if (Platform.OS === "android") {
  test("the accessibility action of a menu's trigger opens the menu", async () => {
    renderControl(<MenuButton label="글 메뉴" choices={createOwnerChoices(onChange, onChange)} />);
    await fireEventAsync(screen.getByLabelText("글 메뉴"), "accessibilityAction");
    const menu = await findNativeView((props) => "expanded" in props);
    expect(menu.props.expanded).toBe(true);
  });

  test("`autoFocus` in a sheet waits until the modal is shown", async () => {
    renderControl(
      <Sheet title="사유" onClose={jest.fn()}>
        <Field label="내용" autoFocus />
      </Sheet>,
    );
    const { focus } = screen.UNSAFE_getByType(TextInput).instance;
    expect(focus).not.toHaveBeenCalled();
    await fireEventAsync(screen.UNSAFE_getByType(Modal), "show");
    expect(focus).toHaveBeenCalledTimes(1);
  });
}

describe("a second tap", () => {
  let startTime = 0;
  beforeEach(() => {
    startTime += 10_000;
  });

  function tapButton(name, delayMs, pageY) {
    const nativeEvent = { timestamp: startTime + delayMs, pageX: 100, pageY };
    return fireEventAsync.press(screen.getByRole("button", { name }), { nativeEvent });
  }

  test.each([
    [180, 0, 0],
    [400, 15, 0],
    [600, 0, 1],
    [180, 44, 1],
  ])(
    "after %i ms and %i points away presses another button %i times",
    async (delayMs, distance, expectedCount) => {
      renderControl(
        <>
          <Button label="다음" onPress={jest.fn()} />
          <Button label="보기" onPress={onChange} />
        </>,
      );
      await tapButton("다음", 0, 500);
      await tapButton("보기", delayMs, 500 + distance);
      expect(onChange).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test("presses a `repeatable` button again", async () => {
    renderControl(<IconButton repeatable icon="add" label="늘리기" onPress={onChange} />);
    await tapButton("늘리기", 0, 500);
    await tapButton("늘리기", 180, 500);
    expect(onChange).toHaveBeenCalledTimes(2);
  });
});
