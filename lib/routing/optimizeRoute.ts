/** The open travelling salesman problem from a fixed origin: nearest neighbour, then 2-opt. */
import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles, getRouteMiles } from "@/lib/location/distance";

/** Exceeds floating-point error, so that 2-opt terminates and equal routes stay unchanged. */
const MIN_IMPROVEMENT_MILES = 1e-6;

interface RouteNode {
  index: number;
  /** One row of the distance matrix. */
  milesByNodeIndex: number[];
}

/** Node 0 is the origin, and node `i` is `waypoints[i - 1]`. */
function createNodes(
  origin: Coordinates,
  waypoints: Coordinates[],
): RouteNode[] {
  const points = [origin, ...waypoints];
  return points.map((from, index) => ({
    index,
    milesByNodeIndex: points.map((to) => getDistanceMiles(from, to)),
  }));
}

function listWaypoints<Waypoint>(
  route: RouteNode[],
  waypoints: Waypoint[],
): Waypoint[] {
  return route.flatMap(({ index }) => waypoints[index - 1] ?? []);
}

/** Zero beyond either end, since the route does not return to its origin. */
function getEdgeMiles(from?: RouteNode, to?: RouteNode): number {
  return (to && from?.milesByNodeIndex[to.index]) ?? 0;
}

/** Ties go to the earlier node, so the origin comes first. */
function buildNearestNeighbourRoute(nodes: RouteNode[]): RouteNode[] {
  const unvisitedNodes = [...nodes];
  const route: RouteNode[] = [];
  while (unvisitedNodes.length > 0) {
    const lastNode = route.at(-1);
    const nearestNode = unvisitedNodes.reduce((nearest, node) =>
      getEdgeMiles(lastNode, node) < getEdgeMiles(lastNode, nearest)
        ? node
        : nearest,
    );
    unvisitedNodes.splice(unvisitedNodes.indexOf(nearestNode), 1);
    route.push(nearestNode);
  }
  return route;
}

/** Reverses segments until no reversal shortens the route. */
function applyTwoOpt(initialRoute: RouteNode[]): RouteNode[] {
  const route = [...initialRoute];
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let start = 1; start < route.length - 1; start += 1) {
      for (let end = start + 1; end < route.length; end += 1) {
        const savedMiles =
          getEdgeMiles(route[start - 1], route[start]) +
          getEdgeMiles(route[end], route[end + 1]) -
          getEdgeMiles(route[start - 1], route[end]) -
          getEdgeMiles(route[start], route[end + 1]);
        if (savedMiles > MIN_IMPROVEMENT_MILES) {
          const segment = route.slice(start, end + 1).reverse();
          route.splice(start, segment.length, ...segment);
          hasImproved = true;
        }
      }
    }
  }
  return route;
}

/** The first phase of `optimizeRoute` alone, which is its benchmark's baseline. */
export function orderByNearestNeighbour<Waypoint extends Coordinates>(
  origin: Coordinates,
  waypoints: Waypoint[],
): Waypoint[] {
  return listWaypoints(
    buildNearestNeighbourRoute(createNodes(origin, waypoints)),
    waypoints,
  );
}

/** Returns `waypoints` in an order that is shorter than the given one, or the same. */
export function optimizeRoute<Waypoint extends Coordinates>(
  origin: Coordinates,
  waypoints: Waypoint[],
): Waypoint[] {
  const nodes = createNodes(origin, waypoints);
  const route = listWaypoints(
    applyTwoOpt(buildNearestNeighbourRoute(nodes)),
    waypoints,
  );
  const savedMiles =
    getRouteMiles(origin, waypoints) - getRouteMiles(origin, route);
  // The heuristic can be worse than a manual order, which is then the better start.
  return savedMiles > MIN_IMPROVEMENT_MILES
    ? route
    : listWaypoints(applyTwoOpt(nodes), waypoints);
}
