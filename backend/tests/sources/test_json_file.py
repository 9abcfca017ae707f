import pytest

from dimgo.sources.errors import SourceError
from dimgo.sources.json_file import read_json_file


def read_counts(directory, text):
    (directory / "counts.json").write_text(text, encoding="utf-8")
    return read_json_file(directory / "counts.json", list[dict[str, int]])


def test_reads_a_file_with_a_byte_order_mark(tmp_path):
    assert read_counts(tmp_path, '\ufeff[{"seq": "1"}]') == [{"seq": 1}]


def test_names_a_truncated_file(tmp_path):
    with pytest.raises(SourceError, match=r"counts\.json: Invalid JSON: EOF"):
        read_counts(tmp_path, '[{"seq": 1')


def test_names_the_record_of_an_invalid_value(tmp_path):
    with pytest.raises(SourceError, match=r"at 1\.seq: Input should be a valid integer"):
        read_counts(tmp_path, '[{"seq": 1}, {"seq": "last"}]')
