import partition from "lodash/partition";
import Supercluster from "supercluster";

import type { Coordinates } from "@/lib/device/adapters";
import { getWorldSize, MAX_ZOOM } from "@/lib/map/camera";

/** Clusters change only at multiples of this, so a slight zoom does not regroup them. */
const ZOOM_STEP = 0.25;

interface ClusterablePin extends Coordinates {
  isStandalone?: boolean;
}

export interface Cluster<Pin> extends Coordinates {
  /** In the order given. */
  pins: [Pin, ...Pin[]];
}

/** Groups the pins within `radius` points of each other. Standalone pins come last. */
export function clusterPins<Pin extends ClusterablePin>(
  pins: readonly Pin[],
  zoom: number,
  radius: number,
): Cluster<Pin>[] {
  const [standalonePins, otherPins] = partition(pins, "isStandalone");
  // An index of every zoom level would be rebuilt whenever one pin changes.
  const index = new Supercluster<{ pinIndex: number }, object>({
    maxZoom: 0,
    radius,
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
export function canSeparatePins(
  pins: readonly ClusterablePin[],
  radius: number,
): boolean {
  return clusterPins(pins, MAX_ZOOM, radius).length > 1;
}
