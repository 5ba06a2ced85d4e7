import { useEffect, useId } from "react";
import { create } from "zustand";

/** The ids of the mounted callers, in mount order. */
const useLayerStore = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/** Whether the calling component is the most recently mounted of this hook's callers. */
export function useIsTopLayer(): boolean {
  const layerId = useId();
  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      useLayerStore.setState(({ layerIds }) => ({
        layerIds: layerIds.filter((id) => id !== layerId),
      }));
  }, [layerId]);
  return useLayerStore(({ layerIds }) => layerIds.at(-1) === layerId);
}
