"""How a long job tells its caller what it is doing."""

from collections.abc import Callable

# Called with a task's name, its completed amount, and its total amount when that is known.
ProgressCallback = Callable[[str, int, int | None], None]


def ignore_progress(task_name: str, completed: int, total: int | None) -> None:
    """The callback of a job that nobody watches."""
