import json

from sqlmodel import text

from bench.harness import start_api_process
from dimgo.db import SessionDependency

PRIVATE_TEXT = "private-search-text"
INSTALLATION_KEY = "private-installation-key"


def test_logs_the_route_template_and_the_status(client, read_log_events):
    client.get("/places/osm-n404")
    (event,) = read_log_events()
    assert (event["method"], event["route"], event["status"]) == ("GET", "/places/{placeId}", 404)


def test_logs_a_database_error_without_the_values_that_it_quotes(client, read_log_events):
    @client.app.get("/faulty")
    def cast_to_integer(value: str, session: SessionDependency):
        session.exec(text("SELECT CAST(:value AS integer)"), params={"value": value})

    assert client.get("/faulty", params={"value": PRIVATE_TEXT}).status_code == 500
    events = read_log_events()
    assert events[0]["exception"]["type"] == "DataError"
    assert PRIVATE_TEXT not in json.dumps(events)


def test_the_api_process_logs_no_rider_data(sample_url, tmp_path):
    log_path = tmp_path / "api.log"
    with (
        log_path.open("w") as log_file,
        start_api_process({"DATABASE_URL": sample_url}, log_file=log_file) as client,
    ):
        client.headers["X-Installation-Key"] = INSTALLATION_KEY
        client.get(f"/places/search?lat=22.29753&lon=114.17224&keyword={PRIVATE_TEXT}")
        client.get(f"/geocode?q={PRIVATE_TEXT}")
        client.get("/route?mode=walk&from=22.29753,114.17224&to=invalid")
        client.put("/places/osm-n404/review", json={"rating": 5, "comment": PRIVATE_TEXT})
        client.get(f"/{PRIVATE_TEXT}")

    log = log_path.read_text()
    assert "/geocode" in [json.loads(line).get("route") for line in log.splitlines()]
    for private_value in ("22.29753", "114.17224", PRIVATE_TEXT, INSTALLATION_KEY):
        assert private_value not in log
