"""Turns OpenStreetMap extracts into Valhalla tiles."""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
import valhalla

from netgallon.routing.valhalla_config import write_valhalla_config

BUILDER_PATH = valhalla.PYVALHALLA_DIR / "bin" / "valhalla_build_tiles"


class TileBuildError(Exception):
    """The extracts could not be turned into tiles. The previous tiles remain in service."""


def write_tiles(extract_paths: list[Path], tile_directory: Path) -> None:
    """Build one road network from `extract_paths`. On overlap, the later extract wins."""
    tile_directory.mkdir()
    with TemporaryDirectory(dir=tile_directory.parent) as work_directory:
        config_path = Path(work_directory, "valhalla.json")
        write_valhalla_config(tile_directory, config_path)
        if len(extract_paths) == 1 and extract_paths[0].suffix == ".pbf":
            pbf_path = extract_paths[0]
        else:
            pbf_path = Path(work_directory, "merged.osm.pbf")
            _merge_extracts(extract_paths, pbf_path)
        result = subprocess.run(
            [BUILDER_PATH, "--config", config_path, pbf_path],
            capture_output=True,
            text=True,
            errors="replace",
            check=False,
        )
    extract_name = extract_paths[-1].name
    if result.returncode != 0:
        raise TileBuildError(
            f"{extract_name} is corrupt or has no drivable roads: valhalla_build_tiles exited"
            f" with code {result.returncode}: {result.stderr.strip()}"
        )
    if not any(tile_directory.rglob("*.gph")):
        raise TileBuildError(f"{extract_name} has no drivable roads")


def _merge_extracts(extract_paths: list[Path], output_path: Path) -> None:
    """Write each object once; Valhalla duplicates the roads that two input files share."""
    try:
        processors = [osmium.FileProcessor(path) for path in reversed(extract_paths)]
        with osmium.SimpleWriter(output_path) as writer:
            for versions in osmium.zip_processors(*processors):
                writer.add(next(version for version in versions if version is not None))
    except RuntimeError as error:
        raise TileBuildError(f"{extract_paths[-1].name} is corrupt: {error}") from error
