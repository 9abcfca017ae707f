"""Downloads the index of Hong Kong's street-level pictures from Panoramax."""

import json
from pathlib import Path
from typing import Any

from pydantic import ValidationError

from dimgo.geometry import HONG_KONG_BOUNDS, BoundingBox
from dimgo.places.street_pictures import PanoramaxPicture
from dimgo.sources.downloads.http import Fetcher

PICTURES_PER_REQUEST = 500
# About 100 m. One reply for a box this small has a picture near every place in it.
MIN_BOX_DEGREES = 0.001

Feature = dict[str, Any]


def download_street_pictures(fetcher: Fetcher, url: str, output_path: Path) -> None:
    """Write `street_pictures.json`. A box whose reply is full is requested again in quarters."""
    features: dict[str, Feature] = {}
    boxes = [HONG_KONG_BOUNDS]
    while boxes:
        box = boxes.pop()
        bbox = ",".join(f"{degrees:.6f}" for degrees in box)
        reply = fetcher.fetch_json(f"{url}/search?bbox={bbox}&limit={PICTURES_PER_REQUEST}")
        if len(reply["features"]) >= PICTURES_PER_REQUEST and box.east - box.west > MIN_BOX_DEGREES:
            boxes += _split_box(box)
        else:
            features |= {
                item["id"]: _trim_feature(item) for item in reply["features"] if _is_usable(item)
            }
        fetcher.on_progress(len(features), None)
    collection = {"type": "FeatureCollection", "features": list(features.values())}
    output_path.write_text(json.dumps(collection), encoding="utf-8")


def _split_box(box: BoundingBox) -> list[BoundingBox]:
    lon, lat = (box.west + box.east) / 2, (box.south + box.north) / 2
    return [
        BoundingBox(west, south, east, north)
        for west, east in ((box.west, lon), (lon, box.east))
        for south, north in ((box.south, lat), (lat, box.north))
    ]


def _is_usable(feature: Feature) -> bool:
    try:
        PanoramaxPicture.model_validate(feature)
    except ValidationError:
        return False
    return True


def _trim_feature(feature: Feature) -> Feature:
    """The links and the camera's EXIF data are most of a feature's size."""
    properties = {
        key: value for key, value in feature.get("properties", {}).items() if key != "exif"
    }
    return feature | {"links": [], "properties": properties}
