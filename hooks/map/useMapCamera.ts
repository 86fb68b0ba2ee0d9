import { useCallback, useMemo, useState } from "react";

import type { Coordinates } from "@/lib/device/adapters";
import {
  fitCamera,
  type Camera,
  type Size,
  type Viewport,
} from "@/lib/map/camera";

interface MapCamera {
  viewport: Viewport;
  /** The user has neither moved nor zoomed the map. */
  isFitted: boolean;
  moveCamera(camera: Camera): void;
  /** A map that has not been moved still follows `fittedPoints` afterwards. */
  setZoom(zoom: number): void;
  resetCamera(): void;
}

export function useMapCamera(
  fittedPoints: readonly Coordinates[],
  { width, height }: Size,
  padding?: number,
): MapCamera {
  const [overrides, setOverrides] = useState<Partial<Camera> | null>(null);
  const fittedCamera = useMemo(
    () => fitCamera(fittedPoints, { width, height }, { padding }),
    [fittedPoints, height, padding, width],
  );
  const { x, y, zoom } = { ...fittedCamera, ...overrides };
  const viewport = useMemo(
    () => ({ x, y, zoom, width, height }),
    [height, width, x, y, zoom],
  );
  const setZoom = useCallback(
    (newZoom: number) =>
      setOverrides((previous) => ({ ...previous, zoom: newZoom })),
    [],
  );
  const resetCamera = useCallback(() => setOverrides(null), []);
  return {
    viewport,
    isFitted: overrides === null,
    moveCamera: setOverrides,
    setZoom,
    resetCamera,
  };
}
