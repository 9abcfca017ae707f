"""Deployment settings, read from environment variables. `.env.example` describes each."""

from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from pydantic import PostgresDsn
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: PostgresDsn
    data_dir: Path = Path("data")


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
