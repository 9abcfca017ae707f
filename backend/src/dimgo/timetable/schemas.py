from datetime import date, datetime

from pydantic import Field

from dimgo.schemas import ApiSchema


class TimetableVersion(ApiSchema):
    feed_date: date
    imported_at: datetime
    format_version: int
    sha256: str = Field(description="SHA-256 of the uncompressed file, in hexadecimal")
    byte_size: int = Field(description="Size of the uncompressed file")
