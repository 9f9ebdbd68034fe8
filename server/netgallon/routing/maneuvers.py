"""The maneuver types of the API, and their Valhalla equivalents."""

from enum import StrEnum


class Maneuver(StrEnum):
    DEPART = "depart"
    ARRIVE = "arrive"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight_left"
    SLIGHT_RIGHT = "slight_right"
    LEFT = "left"
    RIGHT = "right"
    SHARP_LEFT = "sharp_left"
    SHARP_RIGHT = "sharp_right"
    U_TURN_LEFT = "u_turn_left"
    U_TURN_RIGHT = "u_turn_right"
    FORK_LEFT = "fork_left"
    FORK_RIGHT = "fork_right"
    MERGE = "merge"
    ROUNDABOUT = "roundabout"
    FERRY = "ferry"


# Values of DirectionsLeg.Maneuver.Type in Valhalla's directions.proto.
_VALHALLA_TYPES = {
    Maneuver.DEPART: (1, 2, 3),
    Maneuver.ARRIVE: (4, 5, 6),
    Maneuver.SLIGHT_RIGHT: (9,),
    Maneuver.RIGHT: (10,),
    Maneuver.SHARP_RIGHT: (11,),
    Maneuver.U_TURN_RIGHT: (12,),
    Maneuver.U_TURN_LEFT: (13,),
    Maneuver.SHARP_LEFT: (14,),
    Maneuver.LEFT: (15,),
    Maneuver.SLIGHT_LEFT: (16,),
    Maneuver.FORK_RIGHT: (18, 20, 23),
    Maneuver.FORK_LEFT: (19, 21, 24),
    Maneuver.MERGE: (25, 37, 38),
    Maneuver.ROUNDABOUT: (26, 27),
    Maneuver.FERRY: (28,),
}
_MANEUVER_BY_VALHALLA_TYPE = {
    valhalla_type: maneuver
    for maneuver, valhalla_types in _VALHALLA_TYPES.items()
    for valhalla_type in valhalla_types
}


def get_maneuver(valhalla_type: int) -> Maneuver:
    """The unlisted driving types (continue, name change, straight ramp) involve no turn."""
    return _MANEUVER_BY_VALHALLA_TYPE.get(valhalla_type, Maneuver.STRAIGHT)
