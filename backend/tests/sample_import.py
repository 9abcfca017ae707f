from dimgo.config import Settings
from dimgo.importing import update_data
from dimgo.timetable.limits import NO_MINIMUM_COUNTS


def import_directory(engine, data_directory):
    """Import a sample's files as `import-data` does, without its minimum row counts."""
    return update_data(engine, Settings(data_dir=data_directory), limits=NO_MINIMUM_COUNTS)
