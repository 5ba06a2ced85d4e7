import { create } from "zustand";

import type { Choice, MenuChoice } from "@/services/ui/controls";

/** Entries that are `false` are left out of the menu. */
export type MenuChoices = (MenuChoice | false)[];

export interface Question {
  title: string;
  message?: string;
  /** Cancel is added to these, and an Android alert holds three buttons. */
  choices: [Choice] | [Choice, Choice];
  /** Replaces "취소", which is ambiguous beside a choice that cancels something. */
  cancelLabel?: string;
  onCancel?(): void;
}

export interface Menu {
  title: string;
  choices: MenuChoice[];
}

interface DialogState {
  question: Question | null;
  /** The alert's key, so that each `ask` call shows a new alert. */
  questionCount: number;
  menu: Menu | null;
}

export const useDialogStore = create<DialogState>(() => ({
  question: null,
  questionCount: 0,
  menu: null,
}));

export function closeDialogs(): void {
  useDialogStore.setState({ question: null, menu: null });
}

/** Shows the system alert. */
export function ask(question: Question): void {
  useDialogStore.setState(({ questionCount }) => ({ question, questionCount: questionCount + 1 }));
}

/** Shows the system alert with one action, and resolves to whether the user chose it. */
export function confirm({
  title,
  message,
  cancelLabel,
  ...choice
}: Pick<Question, "title" | "message" | "cancelLabel"> &
  Omit<Choice, "onPress">): Promise<boolean> {
  return new Promise((resolve) => {
    const choices: [Choice] = [{ ...choice, onPress: () => resolve(true) }];
    ask({ title, message, choices, cancelLabel, onCancel: () => resolve(false) });
  });
}

/** Opens a sheet of actions, for a row tap or a long press. A "…" button is a `MenuButton`. */
export function showMenu(title: string, choices: MenuChoices): void {
  useDialogStore.setState({ menu: { title, choices: choices.filter((choice) => !!choice) } });
}

/** Returns the menu choices for the member's own post, comment or place. */
export function createOwnerChoices(onEdit: () => void, onDelete: () => void): MenuChoice[] {
  return [
    { label: "수정", icon: "edit", onPress: onEdit },
    { label: "삭제", icon: "trash", destructive: true, onPress: onDelete },
  ];
}
