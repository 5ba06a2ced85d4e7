import { create } from "zustand";

/** The chat whose screen has focus. */
export const useOpenChatStore = create<{ chatId: string | null }>(() => ({ chatId: null }));
