import { create } from "zustand";

import type { IconName } from "@/constants/icons";

export interface Choice {
  label: string;
  destructive?: boolean;
  onPress(): void;
}

export interface MenuChoice extends Choice {
  icon: IconName;
}

export interface Question {
  title: string;
  message?: string;
  /** Cancel is added to these. */
  choices: Choice[];
  onCancel?(): void;
}

export interface Menu {
  title: string;
  choices: MenuChoice[];
}

export const useDialogStore = create<{ question: Question | null; menu: Menu | null }>(() => ({
  question: null,
  menu: null,
}));

export function closeDialogs(): void {
  useDialogStore.setState({ question: null, menu: null });
}

export function ask(question: Question): void {
  useDialogStore.setState({ question });
}

export function confirm({
  title,
  message,
  ...choice
}: Pick<Question, "title" | "message"> & Omit<Choice, "onPress">): Promise<boolean> {
  return new Promise((resolve) => {
    const choices = [{ ...choice, onPress: () => resolve(true) }];
    ask({ title, message, choices, onCancel: () => resolve(false) });
  });
}

/** Opens a sheet of actions. Choices that are `false` are left out. */
export function showMenu(title: string, choices: (MenuChoice | false)[]): void {
  useDialogStore.setState({ menu: { title, choices: choices.filter((choice) => !!choice) } });
}

/** Returns the menu choices for the member's own post, comment or place. */
export function createOwnerChoices(onEdit: () => void, onDelete: () => void): MenuChoice[] {
  return [
    { label: "수정", icon: "edit", onPress: onEdit },
    { label: "삭제", icon: "trash", destructive: true, onPress: onDelete },
  ];
}
