"""Positions of the damage markers on a vehicle's top view. Lengths are in points."""

from collections.abc import Sequence

DIAGRAM_WIDTH = 300
DIAGRAM_HEIGHT = 140
MARKER_PITCH = 15
# More markers would cover the next area; the list still has every item.
MAX_MARKERS_PER_AREA = 3

# In the diagram's coordinates: the front is at the left, the driver's side below.
POSITIONS_BY_AREA = {
    "Front bumper": (15, 70),
    "Hood": (56, 70),
    "Windshield": (102, 70),
    "Roof": (150, 70),
    "Rear window": (195, 70),
    "Trunk or bed": (243, 70),
    "Rear bumper": (285, 70),
    "Left front fender": (62, 116),
    "Left front door": (122, 116),
    "Left rear door": (176, 116),
    "Left rear quarter": (236, 116),
    "Right front fender": (62, 24),
    "Right front door": (122, 24),
    "Right rear door": (176, 24),
    "Right rear quarter": (236, 24),
}


def get_marker_positions(areas: Sequence[str]) -> dict[int, tuple[float, float]]:
    """Map indexes of `areas` to diagram positions, side by side within an area."""
    positions: dict[int, tuple[float, float]] = {}
    for area, (x, y) in POSITIONS_BY_AREA.items():
        indexes = [index for index, name in enumerate(areas) if name == area]
        indexes = indexes[:MAX_MARKERS_PER_AREA]
        is_on_center_line = y == DIAGRAM_HEIGHT / 2
        for rank, index in enumerate(indexes):
            offset = (rank - (len(indexes) - 1) / 2) * MARKER_PITCH
            positions[index] = (x, y + offset) if is_on_center_line else (x + offset, y)
    return positions
