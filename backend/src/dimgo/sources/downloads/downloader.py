"""Brings `DATA_DIR` up to date. A file is replaced only by a complete download."""

import shutil
import zlib
from collections.abc import Sequence
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import BadZipFile

import httpx

from dimgo.config import Settings
from dimgo.progress import ProgressCallback, ignore_progress
from dimgo.sources.downloads.catalogue import Download, require_url
from dimgo.sources.downloads.http import Fetcher, create_download_client
from dimgo.sources.downloads.validation import validate_download
from dimgo.sources.errors import SourceError

_STAGING_PREFIX = ".download-"
# The last three are what a reply of an unexpected shape raises.
_DOWNLOAD_ERRORS = (
    httpx.HTTPError,
    OSError,
    BadZipFile,
    zlib.error,
    ValueError,
    KeyError,
    TypeError,
)


def download_sources(
    downloads: Sequence[Download],
    settings: Settings,
    *,
    refresh: bool = False,
    on_progress: ProgressCallback = ignore_progress,
) -> list[str]:
    """Download the missing files, or all with `refresh`, and return a warning for each failure.

    Raise `SourceError` when a required file stays missing. Without `refresh`, a directory that has
    every required file causes no request and no write.
    """
    if not refresh and not any(d.is_required and _is_missing(d) for d in downloads):
        return []
    warnings = []
    with create_download_client(settings.download_contact) as client:
        for download in {download.setting_name: download for download in downloads}.values():
            if not (refresh or _is_missing(download)):
                continue
            fetcher = Fetcher(
                client, partial(on_progress, f"Download {_get_destination(download).name}")
            )
            try:
                _replace_files(download, settings, fetcher)
            except SourceError as error:
                if download.is_required and _is_missing(download):
                    raise
                outcome = (
                    "continuing without it" if _is_missing(download) else "keeping the old one"
                )
                warnings.append(f"{error}; {outcome}")
    return warnings


def _replace_files(download: Download, settings: Settings, fetcher: Fetcher) -> None:
    directory = download.paths[0].parent
    try:
        url = require_url(settings, download.setting_name)
        directory.mkdir(parents=True, exist_ok=True)
        # A killed import leaves its staging directory.
        for stale_directory in directory.glob(f"{_STAGING_PREFIX}*"):
            shutil.rmtree(stale_directory)
        with TemporaryDirectory(prefix=_STAGING_PREFIX, dir=directory) as staging_name:
            staged_paths = [Path(staging_name) / path.name for path in download.paths]
            download.fetch(fetcher, url, Path(staging_name))
            for staged_path in staged_paths:
                validate_download(staged_path)
            for staged_path, path in zip(staged_paths, download.paths, strict=True):
                staged_path.replace(path)
    except _DOWNLOAD_ERRORS as error:
        raise SourceError(
            _get_destination(download), f"download failed: {_describe_error(error)}"
        ) from error


def _describe_error(error: Exception) -> str:
    if isinstance(error, KeyError | TypeError):
        return f"the reply has an unexpected structure: {error!r}"
    if isinstance(error, httpx.TransportError):
        return f"{error.request.url}: {error!r}"
    return str(error).partition("\n")[0] or repr(error)


def _is_missing(download: Download) -> bool:
    return not all(path.exists() for path in download.paths)


def _get_destination(download: Download) -> Path:
    """Return the download's file, or the directory of its several files."""
    return download.paths[0] if len(download.paths) == 1 else download.paths[0].parent
