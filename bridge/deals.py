"""Notices new and changed deals."""

import time
from types import ModuleType
from typing import Any

from .calls import checked

# Dates are read as the broker's wall clock, which we do not know: this covers a day under any offset.
WINDOW_SECONDS = 36 * 3600
# History can lag behind the balance and the positions.
EAGER_SECONDS = 3.0
RECOUNT_SECONDS = 1.0


class DealTracker:
    """Leaves the history alone until the account changes, as a first read after the login can block."""

    def __init__(self, mt5: ModuleType) -> None:
        self._mt5 = mt5
        self._seen: set[int] = set()
        self._window: tuple[int, int] | None = None
        self._total = 0
        self._eager_until = 0.0
        self._recount_at = 0.0

    def read(self, account_changed: bool, now: float) -> list[Any]:
        if account_changed:
            self._eager_until = now + EAGER_SECONDS
        elif not self._count_changed(now):
            return []
        middle = int(time.time())
        window = (middle - WINDOW_SECONDS, middle + WINDOW_SECONDS)
        deals = checked(self._mt5, "history_deals_get", self._mt5.history_deals_get(*window))
        fresh = [deal for deal in deals if hash(deal) not in self._seen]
        self._seen = set(map(hash, deals))
        self._window, self._total = window, len(deals)
        return fresh

    def _count_changed(self, now: float) -> bool:
        if self._window is None or self._eager_until < now < self._recount_at:
            return False
        self._recount_at = now + RECOUNT_SECONDS
        return self._mt5.history_deals_total(*self._window) not in (self._total, None)
