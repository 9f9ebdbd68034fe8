"""The Valhalla configuration shared by the tile builder and the routing engine."""

import copy
import json
from pathlib import Path

import valhalla

MAX_MATRIX_METERS = 800_000
MAX_MATRIX_PAIR_COUNT = 10_000


def write_valhalla_config(tile_directory: Path, config_path: Path) -> None:
    # get_config returns nested dictionaries that all of its callers share.
    config = copy.deepcopy(valhalla.get_config(tile_extract="", tile_dir=""))
    mjolnir = config["mjolnir"]
    mjolnir["tile_dir"] = str(tile_directory.resolve())
    for optional_dataset in ("admin", "landmarks", "timezone", "traffic_extract", "transit_dir"):
        del mjolnir[optional_dataset]
    # With use_admin_db and no admin database, traffic drives on the left.
    mjolnir["data_processing"]["use_admin_db"] = False
    mjolnir["include_bicycle"] = False
    mjolnir["include_pedestrian"] = False
    mjolnir["max_cache_size"] = 256_000_000
    # The connectivity check fails a whole matrix when one target is in a separate region.
    config["loki"]["use_connectivity"] = False
    # Every matrix has one source or one target, where this algorithm is twice as fast.
    config["thor"]["source_to_target_algorithm"] = "timedistancematrix"
    limits = config["service_limits"]
    for costing in ("auto", "truck"):
        limits[costing]["max_matrix_distance"] = MAX_MATRIX_METERS
        limits[costing]["max_matrix_location_pairs"] = MAX_MATRIX_PAIR_COUNT
    # Beyond this distance, Valhalla would replace a forward search with a bidirectional one.
    limits["max_timedep_distance"] = limits["truck"]["max_distance"]
    config_path.write_text(json.dumps(config))
