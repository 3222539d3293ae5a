import { useEffect, useId } from "react";
import { create } from "zustand";

const useLayers = create<readonly string[]>(() => []);

/** Joins the stack of open sheets and dialogs. True while none that opened later covers this one. */
export function useFrontLayer(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState((layers) => [...layers, id], true);
    return () => useLayers.setState((layers) => layers.filter((layer) => layer !== id), true);
  }, [id]);
  return useLayers((layers) => !layers.slice(0, -1).includes(id));
}

export function useAnyLayerOpen(): boolean {
  return useLayers((layers) => layers.length > 0);
}
