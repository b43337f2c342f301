"""Notices new and changed deals."""

import time
from types import ModuleType
from typing import Any

# Dates are read as the broker's wall clock, which we do not know: this covers a day under any offset.
WINDOW_SECONDS = 38 * 3600
# History can lag behind the balance and the positions.
EAGER_SECONDS = 3.0
RECOUNT_SECONDS = 1.0
GIVE_UP_SECONDS = 120.0
BUY = 0


def _signed_lots(record: Any) -> float:
    return float(record.volume if record.type == BUY else -record.volume)


class DealTracker:
    """A history call can block, so with a position open it makes one only for a deal that must exist."""

    def __init__(self, mt5: ModuleType) -> None:
        self._mt5 = mt5
        self._seen: set[Any] = set()
        self._total: int | None = None
        self._money: float | None = None
        self._lots: dict[int, float] = {}
        self._unexplained_money = 0.0
        self._unexplained_lots: dict[int, float] = {}
        self._changed_at: float | None = None
        self._recount_at = 0.0

    def note(self, account: Any, positions: Any, now: float) -> None:
        money = account.balance + account.credit
        lots = {position.identifier: _signed_lots(position) for position in positions}
        if self._money is not None and (money, lots) != (self._money, self._lots):
            self._owe_money(money - self._money)
            for identifier in lots.keys() | self._lots.keys():
                self._owe_lots(identifier, lots.get(identifier, 0) - self._lots.get(identifier, 0))
            self._changed_at, self._total, self._recount_at = now, None, now
        self._money, self._lots = money, lots

    def read(self, now: float) -> list[Any]:
        if not self._is_due(now):
            return []
        self._recount_at = now + RECOUNT_SECONDS
        middle = int(time.time())
        window = (middle - WINDOW_SECONDS, middle + WINDOW_SECONDS)
        if self._total is not None and self._mt5.history_deals_total(*window) in (self._total, None):
            return []
        deals = self._mt5.history_deals_get(*window)
        # They stay owed, as late ones do. Positions and prices can be guarded meanwhile.
        if deals is None:
            return []
        fresh = [deal for deal in deals if deal not in self._seen]
        self._seen, self._total = set(deals), len(deals)
        # Newest first, as the first read also brings deals from before we began.
        for deal in reversed(fresh):
            if self._unexplained_money:
                self._owe_money(-(deal.profit + deal.commission + deal.swap + deal.fee))
            if deal.position_id in self._unexplained_lots:
                self._owe_lots(deal.position_id, -_signed_lots(deal))
        return fresh

    def _owe_money(self, amount: float) -> None:
        self._unexplained_money = round(self._unexplained_money + amount, 6)

    def _owe_lots(self, identifier: int, lots: float) -> None:
        if owed := round(self._unexplained_lots.pop(identifier, 0) + lots, 8):
            self._unexplained_lots[identifier] = owed

    def _is_due(self, now: float) -> bool:
        if self._changed_at is None:
            return False
        if now >= self._changed_at + GIVE_UP_SECONDS:
            self._unexplained_money, self._unexplained_lots = 0.0, {}
        if self._unexplained_money or self._unexplained_lots:
            return now < self._changed_at + EAGER_SECONDS or now >= self._recount_at
        # A trade can open and close at breakeven between two polls, and leave no other trace.
        return (self._total is None or not self._lots) and now >= self._recount_at
