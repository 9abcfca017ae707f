from datetime import timedelta

import pytest
from sqlmodel import Session, delete, func, update

from dev.sample.loading import write_sample_files
from dimgo.config import Settings
from dimgo.importing import hold_import_lock
from dimgo.operations.logs import configure_logging
from dimgo.sample_marker import SampleMarker
from dimgo.timetable.limits import NO_MINIMUM_COUNTS
from dimgo.timetable.models import PublishedFeed
from dimgo.worker import create_scheduler, run_weekly_import


@pytest.fixture
def worker_settings(sample_url, tmp_path):
    return Settings(database_url=sample_url, data_dir=tmp_path)


@pytest.fixture
def run_import(sample_engine, worker_settings, read_log_events):
    def run(data_age):
        configure_logging()
        with Session(sample_engine) as session, session.begin():
            session.exec(delete(SampleMarker))
            session.exec(update(PublishedFeed).values(imported_at=func.now() - data_age))
        run_weekly_import(sample_engine, worker_settings, NO_MINIMUM_COUNTS)
        return read_log_events()[-1]

    return run


def test_imports_week_old_data_and_logs_the_counts(run_import, tmp_path):
    write_sample_files(tmp_path)
    event = run_import(timedelta(days=7))
    assert event["event"] == "import_succeeded"
    assert event["route_count"] >= 25


def test_skips_newer_data(run_import):
    assert run_import(timedelta(days=6))["event"] == "import_skipped"


def test_skips_while_another_import_runs(run_import, sample_engine):
    with hold_import_lock(sample_engine):
        event = run_import(timedelta(days=7))
    assert (event["event"], event["level"]) == ("import_skipped", "info")


def test_logs_the_cause_of_a_failure(run_import):
    event = run_import(timedelta(days=7))
    assert event["event"] == "import_failed"
    assert "GTFS_EN_URL is not set" in event["cause"]


def test_checks_every_night(sample_engine, worker_settings):
    jobs = create_scheduler(sample_engine, worker_settings).get_jobs()
    (import_job,) = (job for job in jobs if job.func is run_weekly_import)
    assert str(import_job.trigger) == "cron[hour='3', minute='30']"
