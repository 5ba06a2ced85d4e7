import { act, fireEvent, screen } from "expo-router/testing-library";

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole("button", name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
