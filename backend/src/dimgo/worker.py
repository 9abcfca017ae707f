"""The background worker: `npm run start:worker`."""

import time
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy import Engine
from sqlmodel import Session

from dimgo.config import Settings
from dimgo.db import create_database_engine, migrate_database
from dimgo.exit_messages import exit_on_command_error
from dimgo.importing import DEFAULT_LIMITS, ImportResult, ImportStateError, update_data
from dimgo.operations.logs import configure_logging
from dimgo.operations.rate_limit import delete_expired_counters
from dimgo.sample_marker import has_sample
from dimgo.timetable.limits import ImportLimits
from dimgo.timetable.service import find_timetable_version

# The age of the data is checked nightly, so a failed or missed import is repeated the next night.
# The half day keeps an import on the same weekday, however long the previous one took.
MAX_DATA_AGE = timedelta(days=6, hours=12)

logger = structlog.get_logger()


def create_scheduler(engine: Engine, settings: Settings) -> BlockingScheduler:
    scheduler = BlockingScheduler(
        timezone="Asia/Hong_Kong", job_defaults={"misfire_grace_time": None}
    )
    scheduler.add_job(
        run_weekly_import,
        "cron",
        [engine, settings],
        hour=3,
        minute=30,
        next_run_time=datetime.now(UTC),
    )
    scheduler.add_job(delete_expired_counters, "interval", [engine], minutes=10)
    return scheduler


def run_weekly_import(
    engine: Engine, settings: Settings, limits: ImportLimits = DEFAULT_LIMITS
) -> None:
    """Download and import every source unless real data is under a week old. Log the result."""
    start = time.perf_counter()
    try:
        if not is_import_due(engine):
            logger.info("import_skipped", cause="the data is less than a week old")
            return
        result = update_data(engine, settings, refresh=True, limits=limits)
    except ImportStateError as error:
        logger.info("import_skipped", cause=str(error))
    except Exception as error:
        logger.exception("import_failed", cause=str(error))
    else:
        duration_seconds = round(time.perf_counter() - start)
        logger.info(
            "import_succeeded", duration_seconds=duration_seconds, **summarise_result(result)
        )


def is_import_due(engine: Engine) -> bool:
    with Session(engine) as session:
        if has_sample(session):
            return True
        version = find_timetable_version(session)
    return version is None or datetime.now(UTC) - version.imported_at > MAX_DATA_AGE


def summarise_result(result: ImportResult) -> dict[str, object]:
    summary: dict[str, object] = {
        "place_count": result.place_count,
        "download_warnings": result.download_warnings,
    }
    if timetable := result.timetable:
        summary |= {
            "feed_date": str(timetable.feed.feed_date),
            "route_count": timetable.route_count,
            "stop_count": timetable.stop_count,
            "rejected_row_count": timetable.report.count_rejected_rows(),
            "match_shares": timetable.match_shares,
        }
    return summary


@exit_on_command_error()
def main() -> None:
    configure_logging()
    settings = Settings()
    engine = create_database_engine(settings.database_url)
    migrate_database(engine)
    logger.info("worker_started")
    create_scheduler(engine, settings).start()


if __name__ == "__main__":
    main()
