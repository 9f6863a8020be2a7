"""A simulated clock that runs scheduled actions in chronological order."""

from collections.abc import Callable
from datetime import datetime, timedelta
from heapq import heappop, heappush
from itertools import count
from zoneinfo import ZoneInfo

TIME_ZONE = ZoneInfo("Asia/Karachi")
HISTORY_DAY_COUNT = 90

Action = Callable[[], object]


class Timeline:
    def __init__(self) -> None:
        self.end_time = datetime.now(TIME_ZONE)
        self.now = self.get_time(days_ago=HISTORY_DAY_COUNT + 1, hour=11)
        self.queue: list[tuple[datetime, int, Action]] = []
        self.sequence = count()

    def get_time(self, *, days_ago: int, hour: float) -> datetime:
        midnight = self.end_time.replace(hour=0, minute=0, second=0, microsecond=0)
        return midnight + timedelta(days=-days_ago, hours=hour)

    def schedule_at(self, at: datetime, action: Action) -> None:
        """Actions with equal `at` run in the order of scheduling; those after `end_time` never."""
        if at <= self.end_time:
            heappush(self.queue, (at, next(self.sequence), action))

    def schedule_on(self, action: Action, *, days_ago: int, hour: float) -> None:
        self.schedule_at(self.get_time(days_ago=days_ago, hour=hour), action)

    def schedule_after(self, delay: timedelta, action: Action) -> None:
        self.schedule_at(self.now + delay, action)

    def run_actions(self) -> None:
        while self.queue:
            self.now, _, action = heappop(self.queue)
            action()
