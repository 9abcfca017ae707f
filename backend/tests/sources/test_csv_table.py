from zipfile import ZipFile

import pytest

from dimgo.sources.csv_table import read_csv_table
from dimgo.sources.errors import SourceError

COLUMNS = {"id": int, "name": str, "fare": float}
CLEAN_TEXT = 'id,name,fare\n60,"Central, 中環",10.6\n7,Tai O,5\n'
EXPECTED_ROWS = [(60, "Central, 中環", 10.6), (7, "Tai O", 5.0)]


def read_rows(directory, content, **options):
    path = directory / "fares.csv"
    path.write_bytes(content if isinstance(content, bytes) else content.encode())
    return read_csv_table(path, COLUMNS, **options).rows()


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT,
        "\ufeff" + CLEAN_TEXT,
        CLEAN_TEXT.replace("\n", "\r\n"),
        CLEAN_TEXT.replace("\n", "\r"),
        "\n,,\n" + CLEAN_TEXT.replace("\n", "\n\n,,\n"),
        ' ID , Name , Fare \n 60 ," Central, 中環 ", 10.6 \n7,\tTai O ,5',
        'id, name, fare\n60, "Central, 中環" , 10.6\n7, "Tai O", 5\n',
        'fare,note,name,id\n10.6,,"Central, 中環",060\n5,x,Tai O,7.00\n',
    ],
)
def test_reads_an_ordinary_file_like_a_clean_one(tmp_path, text):
    assert read_rows(tmp_path, text) == EXPECTED_ROWS


def test_drops_the_decimal_point_that_a_spreadsheet_adds_to_a_text_id(tmp_path):
    assert read_rows(tmp_path, "id,name,fare\n1,1001.0,2\n") == [(1, "1001", 2)]


def test_reads_an_absent_optional_column_as_null(tmp_path):
    assert read_rows(tmp_path, "id,name\n1,A\n", optional=["fare"]) == [(1, "A", None)]


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        ("", "file is empty"),
        ("id;name;fare\n1;A, B;2,5\n", "separator must be a comma, got a semicolon"),
        ("id\tname\tfare\n1\tA, B\t2\n", "separator must be a comma, got a tab"),
        ("id,title,fare\n1,A,2\n", r"header must have columns \['name'\]"),
        ("id,name,fare\n1,A,2\n\n2,B,free\n", "row 4: fare must be a number, got 'free'"),
        ("id,name,fare\n1.5,A,2\n", "row 2: id must be an integer, got '1.5'"),
        ("id,name,fare\n1,A,nan\n", "row 2: fare must be a number, got 'nan'"),
        ("id,name,fare\n1,A,2\n2,B", "row 3: fare must be a number, got an empty cell"),
        ("id,name,fare\n1,,2\n", "row 2: name must be non-empty text, got an empty cell"),
        ("id,name,fare\n1,A,2,3\n", "malformed CSV"),
        (CLEAN_TEXT.encode("big5"), "encoding must be UTF-8"),
    ],
)
def test_names_the_file_and_the_cause(tmp_path, content, cause):
    with pytest.raises(SourceError, match=rf"fares\.csv: .*{cause}"):
        read_rows(tmp_path, content)


def test_names_a_missing_file(tmp_path):
    with pytest.raises(SourceError, match=r"absent\.csv: cannot be read"):
        read_csv_table(tmp_path / "absent.csv", COLUMNS)


@pytest.fixture
def archive_path(tmp_path):
    with ZipFile(tmp_path / "gtfs.zip", "w") as archive:
        archive.writestr("gtfs/Fares.txt", CLEAN_TEXT)
    return tmp_path / "gtfs.zip"


def test_reads_a_member_in_any_directory_of_an_archive(archive_path):
    assert read_csv_table(archive_path, COLUMNS, member="fares.txt").rows() == EXPECTED_ROWS


def test_names_a_missing_member(archive_path):
    with pytest.raises(SourceError, match=r"no member named stops\.txt"):
        read_csv_table(archive_path, COLUMNS, member="stops.txt")


def test_names_a_truncated_archive(archive_path):
    archive_path.write_bytes(archive_path.read_bytes()[:-30])
    with pytest.raises(SourceError, match=r"gtfs\.zip: truncated or malformed ZIP"):
        read_csv_table(archive_path, COLUMNS, member="fares.txt")
