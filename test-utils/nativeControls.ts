import { act, screen, waitFor } from "expo-router/testing-library";
import { Alert, Platform } from "react-native";

import { fillField } from "./interactions";

// These helpers send the events of the native views, so the libraries' JavaScript runs too.

const alertSpy = jest.spyOn(Alert, "alert");

/** Returns the last mounted native view whose props satisfy `predicate`. */
export function findNativeView(predicate: (props) => unknown) {
  return waitFor(() => {
    const views = screen.UNSAFE_root.findAll(
      ({ type, props }) => typeof type === "string" && !!predicate(props),
    );
    if (views.length === 0) throw new Error(`No native view satisfies ${predicate}`);
    return views.at(-1);
  });
}

/** Calls `handlerName` on `view`, or on its nearest ancestor that has that handler. */
function emitNativeEvent(view, handlerName: string, nativeEvent = {}) {
  if (typeof view.type !== "string" || !view.props[handlerName])
    return emitNativeEvent(view.parent, handlerName, nativeEvent);
  return act(async () => view.props[handlerName]({ nativeEvent }));
}

export function getLastAlert() {
  const [title, message, buttons, options] = alertSpy.mock.lastCall;
  return { title, message, buttons, options };
}

export async function pressAlertButton(label: string) {
  const button = getLastAlert().buttons.find(({ text }) => text === label);
  await act(async () => button.onPress());
}

export async function selectSegment(label: string) {
  const view = await findNativeView(({ text }) => text === label);
  if (Platform.OS === "android") return emitNativeEvent(view, "onButtonPressed");
  return emitNativeEvent(view, "onSelectionChange", { selection: view.props.modifiers[0].tag });
}

export async function selectMenuChoice(label: string) {
  const view = await findNativeView((props) => (props.text ?? props.label) === label);
  await emitNativeEvent(view, Platform.OS === "ios" ? "onButtonPress" : "onItemPressed");
}

async function finishIosSheetDismissal() {
  await emitNativeEvent(await findNativeView((props) => "isPresented" in props), "onDismiss");
}

async function confirmIosPicker(instant: string) {
  const picker = await findNativeView(({ onDateChange }) => onDateChange);
  await emitNativeEvent(picker, "onDateChange", { date: Date.parse(instant) });
  // `fireEvent` skips the sheet's content: its empty in-place host view has `pointerEvents="none"`.
  await act(async () => screen.UNSAFE_getByProps({ label: "확인" }).props.onPress());
  await finishIosSheetDismissal();
}

async function confirmAndroidPicker(instant: string) {
  const dialog = await findNativeView(({ onDateSelected }) => onDateSelected);
  await emitNativeEvent(dialog, "onDateSelected", { date: Date.parse(instant) });
}

/** Confirms `date` (YYYY-MM-DD) in the open picker. Material reports a date as midnight in UTC. */
export function pickDate(date: string) {
  if (Platform.OS === "ios") return confirmIosPicker(`${date}T00:00:00+09:00`);
  return confirmAndroidPicker(`${date}T00:00:00Z`);
}

/** Confirms `time` (HH:mm) in the open picker. Material reports a time in the phone's zone. */
export function pickTime(time: string) {
  if (Platform.OS === "ios") return confirmIosPicker(`2027-01-15T${time}:00+09:00`);
  return confirmAndroidPicker(`2027-01-15T${time}:00`);
}

export async function cancelPicker() {
  if (Platform.OS === "ios") return finishIosSheetDismissal();
  const dialog = await findNativeView(({ onDateSelected }) => onDateSelected);
  return emitNativeEvent(dialog, "onDismissRequest");
}

/** Types into the header's search bar on iOS, and into the search field on Android. */
export async function fillSearchBar(placeholder: string, text: string) {
  if (Platform.OS === "android") return fillField(placeholder, text);
  const searchBar = await findNativeView((props) => props.placeholder === placeholder);
  return emitNativeEvent(searchBar, "onChangeText", { text });
}
