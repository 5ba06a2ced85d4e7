import { useTickStore } from "@/stores/checklists/checklists";

export function useIsStepDone(stepId: string): boolean {
  return useTickStore(({ ticks }) => ticks.some(({ item_id, done }) => item_id === stepId && done));
}
