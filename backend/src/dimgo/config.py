"""Deployment settings, read from environment variables. `.env.example` describes each."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import Field, HttpUrl
from pydantic_settings import BaseSettings, SettingsConfigDict

from dimgo.database_url import DatabaseUrl


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl
    data_dir: Path = Path("data")
    # Comma-separated addresses and networks whose X-Forwarded-For header is trusted.
    trusted_proxies: str = ""

    # Where the importer downloads each source file.
    gtfs_en_url: HttpUrl | None = None
    gtfs_zh_url: HttpUrl | None = None
    holidays_url: HttpUrl | None = None
    mtr_tables_url: HttpUrl | None = None
    kmb_lists_url: HttpUrl | None = None
    citybus_lists_url: HttpUrl | None = None
    nlb_lists_url: HttpUrl | None = None
    minibus_lists_url: HttpUrl | None = None
    bus_shapes_url: HttpUrl | None = None
    minibus_shapes_url: HttpUrl | None = None
    csdi_files_url: HttpUrl | None = None
    osm_extract_url: HttpUrl | None = None
    igeocom_url: HttpUrl | None = None
    cities_url: HttpUrl | None = None
    restaurant_licences_url: HttpUrl | None = None
    map_archive_url: HttpUrl | None = None
    wikidata_url: HttpUrl | None = None
    commons_url: HttpUrl | None = None
    panoramax_url: HttpUrl | None = None
    download_contact: str = ""

    # The operators' arrival feeds. An operator without an address has no predictions.
    kmb_eta_url: HttpUrl | None = None
    citybus_eta_url: HttpUrl | None = None
    citybus_batch_eta_url: HttpUrl | None = None
    nlb_eta_url: HttpUrl | None = None
    minibus_eta_url: HttpUrl | None = None
    mtr_eta_url: HttpUrl | None = None
    light_rail_eta_url: HttpUrl | None = None
    mtr_bus_eta_url: HttpUrl | None = None

    # The street view of a place that has no open picture nearby.
    street_view_url_template: str | None = Field(
        default=None, pattern=r"^https?://.*(\{lat\}.*\{lon\}|\{lon\}.*\{lat\})"
    )
    street_view_kind: Literal["picture", "panorama", "page"] = "page"
    street_view_credit: str | None = None


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
