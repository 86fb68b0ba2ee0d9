/**
 * The travelling salesman problem from a fixed origin, with appointments and an optional end
 * point. Nearest neighbour and 2-opt build a route, which ruin and recreate then shortens.
 */
import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";
import { getDepartureMinutes, getDriveMinutes } from "@/lib/routing/travelTime";

/** Exceeds floating-point error, so that 2-opt terminates and equal routes stay unchanged. */
const MIN_IMPROVEMENT_MILES = 1e-6;
const ITERATIONS_PER_STOP = 25;
const MAX_ITERATION_COUNT = 500;
const MAX_REMOVED_STOP_COUNT = 40;
/** How much longer an accepted route may be at first, in mean legs. It falls to zero. */
const INITIAL_THRESHOLD_LEGS = 1;

export interface RouteWaypoint extends Coordinates {
  /** Counted from the start of the route. */
  appointmentMinutes?: number;
}

interface RouteNode {
  /** The index in `waypoints`, which the origin and the end point follow. */
  index: number;
  /** One row of the distance matrix. */
  milesByNodeIndex: number[];
  appointmentMinutes?: number;
}

interface RouteGraph {
  origin: RouteNode;
  /** Without an end point, a node at zero distance from all others. */
  end: RouteNode;
  stops: RouteNode[];
  /** The stops that have an appointment, earliest first. */
  appointments: Required<RouteNode>[];
}

function hasAppointment(node: RouteNode): node is Required<RouteNode> {
  return node.appointmentMinutes !== undefined;
}

function createGraph(
  origin: Coordinates,
  waypoints: RouteWaypoint[],
  endPoint: Coordinates | null,
): RouteGraph {
  const points = [...waypoints, origin, endPoint];
  function createNode(from: RouteWaypoint | null, index: number): RouteNode {
    return {
      index,
      milesByNodeIndex: points.map((to) =>
        from && to ? getDistanceMiles(from, to) : 0,
      ),
      appointmentMinutes: from?.appointmentMinutes,
    };
  }
  const stops = waypoints.map(createNode);
  return {
    origin: createNode(origin, stops.length),
    end: createNode(endPoint, stops.length + 1),
    stops,
    appointments: stops
      .filter(hasAppointment)
      .sort(
        (first, second) => first.appointmentMinutes - second.appointmentMinutes,
      ),
  };
}

function getEdgeMiles(from: RouteNode, to: RouteNode): number {
  return from.milesByNodeIndex[to.index] ?? 0;
}

function getTotalMiles(
  { origin, end }: RouteGraph,
  route: RouteNode[],
): number {
  let miles = 0;
  let previous = origin;
  for (const node of route) {
    miles += getEdgeMiles(previous, node);
    previous = node;
  }
  return miles + getEdgeMiles(previous, end);
}

/** Ties go to the earlier stop. */
function buildNearestNeighbourRoute({
  origin,
  stops,
}: RouteGraph): RouteNode[] {
  const unvisitedNodes = [...stops];
  const route: RouteNode[] = [];
  while (unvisitedNodes.length > 0) {
    const lastNode = route.at(-1) ?? origin;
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
function applyTwoOpt(
  { origin, end }: RouteGraph,
  initialRoute: RouteNode[],
): RouteNode[] {
  const route = [...initialRoute];
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let start = 0; start < route.length - 1; start += 1) {
      const previous = route[start - 1] ?? origin;
      for (let stop = start + 2; stop <= route.length; stop += 1) {
        const first = route[start] ?? end;
        const last = route[stop - 1] ?? end;
        const next = route[stop] ?? end;
        const savedMiles =
          getEdgeMiles(previous, first) +
          getEdgeMiles(last, next) -
          getEdgeMiles(previous, last) -
          getEdgeMiles(first, next);
        if (savedMiles > MIN_IMPROVEMENT_MILES) {
          const segment = route.slice(start, stop).reverse();
          route.splice(start, segment.length, ...segment);
          hasImproved = true;
        }
      }
    }
  }
  return route;
}

/**
 * Moves each appointment to the last position at which the agent arrives on time, or as early as
 * possible if there is none. The other stops keep their order.
 */
function scheduleAppointments(
  { origin, appointments }: RouteGraph,
  route: RouteNode[],
): RouteNode[] {
  if (appointments.length === 0) return route;
  const unscheduledNodes = route.filter((node) => !hasAppointment(node));
  const scheduledNodes: RouteNode[] = [];
  let previous = origin;
  let elapsedMinutes = 0;

  function getDepartureFrom(node: RouteNode): number {
    return getDepartureMinutes(
      elapsedMinutes + getDriveMinutes(getEdgeMiles(previous, node)),
      node.appointmentMinutes,
    );
  }
  function scheduleNode(node: RouteNode): void {
    elapsedMinutes = getDepartureFrom(node);
    previous = node;
    scheduledNodes.push(node);
  }

  for (const appointment of appointments) {
    for (const node of [...unscheduledNodes]) {
      const arrivalMinutes =
        getDepartureFrom(node) +
        getDriveMinutes(getEdgeMiles(node, appointment));
      if (arrivalMinutes > appointment.appointmentMinutes) break;
      unscheduledNodes.shift();
      scheduleNode(node);
    }
    scheduleNode(appointment);
  }
  return [...scheduledNodes, ...unscheduledNodes];
}

/** Inserts `node` where it adds the fewest miles. The search spends most of its time here. */
function insertNode(
  { origin, end }: RouteGraph,
  route: RouteNode[],
  node: RouteNode,
): void {
  const { milesByNodeIndex } = node;
  let bestIndex = 0;
  let minAddedMiles = Infinity;
  let previous = origin;
  for (let index = 0; index <= route.length; index += 1) {
    const next = route[index] ?? end;
    const addedMiles =
      (milesByNodeIndex[previous.index] ?? 0) +
      (milesByNodeIndex[next.index] ?? 0) -
      (previous.milesByNodeIndex[next.index] ?? 0);
    if (addedMiles < minAddedMiles) {
      minAddedMiles = addedMiles;
      bestIndex = index;
    }
    previous = next;
  }
  route.splice(bestIndex, 0, node);
}

/** The Park-Miller generator with a fixed seed, so that equal input gives an equal route. */
function createIndexGenerator(): (length: number) => number {
  let state = 1;
  return (length) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % length;
  };
}

/**
 * Repeatedly removes the stops around a random one, and reinserts them in random order. Accepting
 * a slightly longer result lets the search leave a local optimum.
 */
function applyRuinAndRecreate(
  graph: RouteGraph,
  initialRoute: RouteNode[],
): RouteNode[] {
  const { stops } = graph;
  const generateIndex = createIndexGenerator();
  const neighbourLists = stops.map((centre) =>
    [...stops].sort(
      (first, second) =>
        getEdgeMiles(centre, first) - getEdgeMiles(centre, second),
    ),
  );

  function rebuildRoute(route: RouteNode[]): RouteNode[] {
    const neighbours = neighbourLists[generateIndex(stops.length)] ?? [];
    const maxCount = Math.min(stops.length, MAX_REMOVED_STOP_COUNT);
    const removedNodes = neighbours.slice(0, 1 + generateIndex(maxCount));
    const newRoute = route.filter((node) => !removedNodes.includes(node));
    while (removedNodes.length > 0) {
      const [node] = removedNodes.splice(generateIndex(removedNodes.length), 1);
      if (node) insertNode(graph, newRoute, node);
    }
    return scheduleAppointments(graph, newRoute);
  }

  let current = {
    route: initialRoute,
    miles: getTotalMiles(graph, initialRoute),
  };
  let best = current;
  const iterationCount = Math.min(
    stops.length * ITERATIONS_PER_STOP,
    MAX_ITERATION_COUNT,
  );
  const thresholdStepMiles =
    (INITIAL_THRESHOLD_LEGS * current.miles) / stops.length / iterationCount;
  for (let remaining = iterationCount; remaining > 0; remaining -= 1) {
    const route = rebuildRoute(current.route);
    const miles = getTotalMiles(graph, route);
    if (miles < current.miles + remaining * thresholdStepMiles)
      current = { route, miles };
    if (miles < best.miles - MIN_IMPROVEMENT_MILES) best = current;
  }
  return best.route;
}

function listWaypoints<Waypoint>(
  route: RouteNode[],
  waypoints: Waypoint[],
): Waypoint[] {
  return route.flatMap(({ index }) => waypoints[index] ?? []);
}

/** The first phase of `optimizeRoute` alone, which is its benchmark's baseline. */
export function orderByNearestNeighbour<Waypoint extends Coordinates>(
  origin: Coordinates,
  waypoints: Waypoint[],
): Waypoint[] {
  return listWaypoints(
    buildNearestNeighbourRoute(createGraph(origin, waypoints, null)),
    waypoints,
  );
}

/**
 * Returns `waypoints` in an order that keeps their appointments. Unless an appointment has to
 * move, it is shorter than the given order, or the same.
 */
export function optimizeRoute<Waypoint extends RouteWaypoint>(
  origin: Coordinates,
  waypoints: Waypoint[],
  endPoint: Coordinates | null = null,
): Waypoint[] {
  const graph = createGraph(origin, waypoints, endPoint);
  const givenRoute = scheduleAppointments(graph, graph.stops);
  const initialRoute = applyTwoOpt(graph, buildNearestNeighbourRoute(graph));
  const route = applyRuinAndRecreate(
    graph,
    scheduleAppointments(graph, initialRoute),
  );
  const savedMiles =
    getTotalMiles(graph, givenRoute) - getTotalMiles(graph, route);
  return listWaypoints(
    savedMiles > MIN_IMPROVEMENT_MILES ? route : givenRoute,
    waypoints,
  );
}
