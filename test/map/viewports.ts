import type { Coordinates } from "@/lib/device/adapters";
import { projectCoordinates } from "@/lib/map/camera";

export const MAP_SIZE = { width: 390, height: 400 };
export const PHOENIX = { lat: 33.448, lng: -112.074 };

export function createViewport(centre: Coordinates, zoom: number) {
  return { ...projectCoordinates(centre), zoom, ...MAP_SIZE };
}
