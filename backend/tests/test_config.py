import pytest
from pydantic import ValidationError

from dimgo.config import Settings


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("postgresql+psycopg://a:b%40c@db:5433/dimgo", "postgresql://a:b%40c@db:5433/dimgo"),
        ("postgres://a@db/dimgo?sslmode=require", "postgresql://a@db/dimgo?sslmode=require"),
        ("postgresql:///dimgo", "postgresql:///dimgo"),
        ("postgresql://a@/dimgo?host=/run/pg", "postgresql://a@/dimgo?host=%2Frun%2Fpg"),
        ("postgresql://a@%2Frun%2Fpg/dimgo", "postgresql://a@/dimgo?host=%2Frun%2Fpg"),
    ],
)
def test_accepts_each_form_of_a_postgresql_url(url, expected_url):
    assert Settings(database_url=url).database_url == expected_url


@pytest.mark.parametrize("url", ["localhost", "sqlite:///dimgo.db", "postgresql://db:port/dimgo"])
def test_rejects_another_url(url):
    with pytest.raises(ValidationError, match="expected postgresql://"):
        Settings(database_url=url)
