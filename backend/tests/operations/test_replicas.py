import pytest

from bench.harness import start_api_process
from tests.operations.import_changed_sample import import_changed_sample
from tests.operations.sample_requests import read_every_endpoint


@pytest.fixture(scope="module")
def replicas(sample_url):
    environment = {"DATABASE_URL": sample_url}
    with start_api_process(environment) as first, start_api_process(environment) as second:
        yield first, second


def test_two_processes_give_the_same_answers(replicas):
    first, second = replicas
    assert read_every_endpoint(first) == read_every_endpoint(second)


def test_both_processes_serve_a_new_import_without_a_restart(replicas, sample_engine):
    old_answers = [read_every_endpoint(replica) for replica in replicas]
    website = import_changed_sample(sample_engine)
    for replica, old in zip(replicas, old_answers, strict=True):
        assert replica.get("/places/osm-n1").json()["website"] == website
        assert replica.get("/timetable/version").content != old["/timetable/version"]
