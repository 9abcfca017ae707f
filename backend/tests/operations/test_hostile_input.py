"""Sends invalid values to every operation of the OpenAPI document, among valid ones."""

import json
from itertools import count
from urllib.parse import quote

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dimgo.config import Settings
from dimgo.main import create_app

PATHS = create_app(Settings(database_url="postgresql://localhost/unused")).openapi()["paths"]
OPERATIONS = [(method, path) for path, methods in PATHS.items() for method in methods]

VALID_PARAMETERS = {
    "lat": "22.2975",
    "lon": "114.1722",
    "q": "clock",
    "mode": "walk",
    "from": "22.2975,114.1722",
    "to": "22.3045,114.1712",
    "stopId": "4001",
    "placeId": "osm-n13",
    "reviewId": "00000000-0000-4000-8000-000000000000",
    "X-Installation-Key": "hostile-input-test",
}
VALID_BODY = {"rating": 4, "comment": "Good", "reason": "other"}
SPECIAL_TEXTS = [
    *("", " ", "\0", "a\0b", "\ud800", "%", "_", "\\", "'", '"; --', "</script>", "{0}", "\u0301"),
    *("nan", "inf", "-inf", "1e999", "1e-999", "-0", "-1", "9" * 30, "9" * 5000, "x" * 20_000),
    *("90", "-90", "180", "-180", "nan,nan", "90,180", "-90,-180", ",", "１", "ﷺ" * 100),
]

hostile_texts = st.one_of(
    st.sampled_from(SPECIAL_TEXTS),
    st.text(st.characters(), max_size=120),
    st.floats().map(str),
    st.integers().map(str),
)
hostile_json = st.recursive(
    st.none() | st.booleans() | st.floats() | st.integers() | hostile_texts,
    lambda children: st.lists(children) | st.dictionaries(hostile_texts, children),
    max_leaves=3,
)
hostile_bodies = st.one_of(
    st.builds(
        lambda key, value: json.dumps(VALID_BODY | {key: value}).encode(),
        st.sampled_from(list(VALID_BODY)),
        hostile_json,
    ),
    hostile_json.map(lambda value: json.dumps(value).encode()),
    st.binary(),
    st.sampled_from([b"[" * 10_000, b'{"rating": ' + b"9" * 5000 + b"}", b" " * 5_000_000]),
)
seeded = settings(max_examples=100, derandomize=True, deadline=None, database=None)
client_numbers = count()


def send_request(client, method, path, overrides, body):
    # A new client each time keeps the rate limit from hiding the handler.
    headers = {"X-Forwarded-For": f"client-{next(client_numbers)}"}
    headers["Content-Type"] = "application/json"
    url, query = path, []
    for parameter in PATHS[path][method].get("parameters", []):
        name = parameter["name"]
        if (value := (VALID_PARAMETERS | overrides).get(name)) is None:
            continue
        encoded = quote(value, safe="", errors="surrogatepass")
        if parameter["in"] == "path":
            url = url.replace(f"{{{name}}}", encoded)
        elif parameter["in"] == "header":
            headers[name] = encoded
        else:
            query.append(f"{name}={encoded}")
    return client.request(method, f"{url}?{'&'.join(query)}", headers=headers, content=body)


def assert_answered_or_refused(response):
    assert response.status_code < 500
    if response.is_client_error and response.status_code != 413:
        assert response.json()["detail"]


@pytest.mark.parametrize(
    ("method", "path", "name"),
    [
        (method, path, parameter["name"])
        for method, path in OPERATIONS
        for parameter in PATHS[path][method].get("parameters", [])
    ],
)
def test_answers_or_refuses_each_special_value(sample_client, method, path, name):
    body = json.dumps(VALID_BODY)
    for value in SPECIAL_TEXTS:
        assert_answered_or_refused(send_request(sample_client, method, path, {name: value}, body))


@pytest.mark.parametrize(
    ("method", "path"), [(m, p) for m, p in OPERATIONS if "parameters" in PATHS[p][m]]
)
@seeded
@given(data=st.data())
def test_answers_or_refuses_random_parameters(sample_client, method, path, data):
    names = st.sampled_from([item["name"] for item in PATHS[path][method]["parameters"]])
    overrides = data.draw(st.dictionaries(names, hostile_texts, min_size=1, max_size=2))
    response = send_request(sample_client, method, path, overrides, json.dumps(VALID_BODY))
    assert_answered_or_refused(response)


@pytest.mark.parametrize(
    ("method", "path"), [(m, p) for m, p in OPERATIONS if "requestBody" in PATHS[p][m]]
)
@seeded
@given(body=hostile_bodies)
def test_answers_or_refuses_random_bodies(sample_client, method, path, body):
    assert_answered_or_refused(send_request(sample_client, method, path, {}, body))


@pytest.mark.parametrize("path", ["/timetable/version", "/timetable/feed"])
@pytest.mark.parametrize("entity_tag", [b'"', b"\xff\xfe", b"x" * 20_000], ids=len)
def test_ignores_a_malformed_entity_tag(sample_client, path, entity_tag):
    assert sample_client.get(path, headers={"If-None-Match": entity_tag}).status_code == 200
