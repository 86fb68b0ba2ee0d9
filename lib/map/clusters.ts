import partition from "lodash/partition";
import Supercluster from "supercluster";

import type { Coordinates } from "@/lib/device/adapters";
import { getWorldSize, MAX_ZOOM } from "@/lib/map/camera";

/** Clusters change only at multiples of this, so a slight zoom does not regroup them. */
const ZOOM_STEP = 0.25;
/** A few pins are grouped only when they would overlap. Many would hide the map that way. */
const RADII = { few: 32, many: 52 };
const MAX_FEW_PIN_COUNT = 200;

interface ClusterablePin extends Coordinates {
  isStandalone?: boolean;
}

export interface Cluster<Pin> extends Coordinates {
  /** In the order given. */
  pins: [Pin, ...Pin[]];
}

/** Groups the pins that are close together at `zoom`. Standalone pins come last. */
export function clusterPins<Pin extends ClusterablePin>(
  pins: readonly Pin[],
  zoom: number,
): Cluster<Pin>[] {
  const [standalonePins, otherPins] = partition(pins, "isStandalone");
  // An index of every zoom level would be rebuilt whenever one pin changes.
  const index = new Supercluster<{ pinIndex: number }, object>({
    maxZoom: 0,
    radius: pins.length > MAX_FEW_PIN_COUNT ? RADII.many : RADII.few,
    extent: getWorldSize(Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP),
  }).load(
    otherPins.map(({ lat, lng }, pinIndex) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [lng, lat] },
      properties: { pinIndex },
    })),
  );
  const clusters = index
    .getClusters([-180, -90, 180, 90], 0)
    .flatMap(({ geometry, properties }): Cluster<Pin> | [] => {
      const members =
        "cluster_id" in properties
          ? index.getLeaves(properties.cluster_id, Infinity)
          : [{ properties }];
      const [first, ...others] = members
        .map((member) => member.properties.pinIndex)
        .sort((firstIndex, secondIndex) => firstIndex - secondIndex)
        .flatMap((pinIndex) => otherPins[pinIndex] ?? []);
      const [lng = 0, lat = 0] = geometry.coordinates;
      return first ? { lat, lng, pins: [first, ...others] } : [];
    });
  return [
    ...clusters,
    ...standalonePins.map((pin): Cluster<Pin> => ({
      lat: pin.lat,
      lng: pin.lng,
      pins: [pin],
    })),
  ];
}

/** False for pins at one position, such as a ZIP code's centre. */
export function canSeparatePins(pins: readonly ClusterablePin[]): boolean {
  return clusterPins(pins, MAX_ZOOM).length > 1;
}
