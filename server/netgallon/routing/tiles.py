"""Versions of the road network on disk, and the switch from one to the next.

    <data_dir>/routing/current -> builds/<id>
    <data_dir>/routing/builds/<id>/extracts/<index>/<file name>
    <data_dir>/routing/builds/<id>/tiles/

A build is immutable once `current` points to it.
"""

import fcntl
import filecmp
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from netgallon.config import get_settings
from netgallon.routing.tile_builder import TileBuildError, write_tiles


@dataclass(frozen=True)
class TileBuild:
    extract_names: list[str]
    is_changed: bool


def get_tile_directory() -> Path | None:
    """Return the tiles in service, or None before the first import."""
    build_directory = _get_current_build_directory()
    return build_directory / "tiles" if build_directory else None


def list_extract_paths() -> list[Path]:
    """Return the stored extracts of the network in service, in import order."""
    build_directory = _get_current_build_directory()
    return sorted(build_directory.glob("extracts/*/*")) if build_directory else []


@contextmanager
def build_routing_tiles(osm_path: Path) -> Iterator[TileBuild]:
    """Build the network with `osm_path` on entry, and put it in service on a clean exit.

    The extract is added to those imported earlier, and replaces one with the same file name.
    The caller commits its database transaction inside the block, so a failure of either step
    leaves both the tiles and the tables unchanged.
    """
    with _lock_builds():
        paths_by_name = {path.name: path for path in list_extract_paths()}
        previous_path = paths_by_name.get(osm_path.name)
        if previous_path and filecmp.cmp(previous_path, osm_path, shallow=False):
            yield TileBuild(list(paths_by_name), is_changed=False)
            return
        paths = [*(path for path in paths_by_name.values() if path != previous_path), osm_path]
        with _stage_build(paths):
            yield TileBuild([path.name for path in paths], is_changed=True)


def remove_extract(extract_name: str) -> None:
    """Rebuild the network without the roads of `extract_name`."""
    with _lock_builds():
        stored_paths = list_extract_paths()
        remaining_paths = [path for path in stored_paths if path.name != extract_name]
        if remaining_paths == stored_paths:
            raise TileBuildError(f"{extract_name} is not an imported extract")
        if not remaining_paths:
            raise TileBuildError(f"{extract_name} is the only extract; import another one first")
        with _stage_build(remaining_paths):
            pass


def _get_routing_directory() -> Path:
    return get_settings().data_dir.resolve() / "routing"


def _get_current_build_directory() -> Path | None:
    link = _get_routing_directory() / "current"
    return link.resolve() if link.exists() else None


@contextmanager
def _lock_builds() -> Iterator[None]:
    """Serialize imports, so that one cannot drop the extract that another is adding."""
    routing_directory = _get_routing_directory()
    routing_directory.mkdir(parents=True, exist_ok=True)
    with (routing_directory / "lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        yield


@contextmanager
def _stage_build(extract_paths: list[Path]) -> Iterator[None]:
    build_directory = _get_routing_directory() / "builds" / uuid4().hex
    try:
        stored_paths = []
        for index, extract_path in enumerate(extract_paths):
            extract_directory = build_directory / "extracts" / f"{index:04d}"
            extract_directory.mkdir(parents=True)
            stored_paths.append(Path(shutil.copy(extract_path, extract_directory)))
        write_tiles(stored_paths, build_directory / "tiles")
        yield
    except BaseException:
        shutil.rmtree(build_directory, ignore_errors=True)
        raise
    _activate_build(build_directory)


def _activate_build(build_directory: Path) -> None:
    routing_directory = _get_routing_directory()
    # A request in flight may still read the previous build, so that one is kept.
    retained_directories = {build_directory, _get_current_build_directory()}
    link = routing_directory / f"current.{build_directory.name}"
    link.symlink_to(build_directory.relative_to(routing_directory))
    link.replace(routing_directory / "current")
    for directory in set(build_directory.parent.iterdir()) - retained_directories:
        shutil.rmtree(directory)
