"""The terms of held symbols, and what a move in each pays."""

from collections import defaultdict
from types import ModuleType
from typing import Any

from .wire import SYMBOL_TERMS, Record, plain

BUY = 0
# Profits are rounded to cents, so the measurement is a large one.
MEASURED_POINTS = 1000
RECHECK_SECONDS = 1.0
# After a failure: until a symbol has been measured once, its ticks move no P&L.
RETRY_SECONDS = 0.1


def _prices_of(positions: Any) -> dict[str, float]:
    return {position.symbol: position.price_current for position in positions}


class SymbolTracker:
    def __init__(self, mt5: ModuleType) -> None:
        self._mt5 = mt5
        self._terms: dict[str, list[Any]] = {}
        self._due_at: defaultdict[str, float] = defaultdict(float)
        self._unsent: dict[str, Record] = {}
        self._measured: set[str] = set()

    def changes(self, positions: Any, now: float) -> list[Record]:
        """The symbols that are newly held, and those that a recheck has found changed."""
        held = _prices_of(positions)
        self._terms = {name: terms for name, terms in self._terms.items() if name in held}
        for name, price in held.items():
            if name not in self._terms:
                self._check(name, price, now)
        changed, self._unsent = self._unsent, {}
        return [record for name, record in changed.items() if name in held]

    def recheck_one(self, positions: Any, now: float) -> bool:
        """One symbol a poll, as no tick is read meanwhile. True when that gave it its first worth."""
        held = _prices_of(positions)
        oldest = min(held, key=self._due_at.__getitem__, default=None)
        if oldest is None or now < self._due_at[oldest]:
            return False
        was_measured = oldest in self._measured
        self._check(oldest, held[oldest], now)
        return not was_measured and oldest in self._measured

    def _check(self, name: str, price: float, now: float) -> None:
        self._due_at[name] = now + RETRY_SECONDS
        info = self._mt5.symbol_info(name)
        # It is asked for again soon, and must not blind the rest of the account.
        if info is None:
            return
        # The bid is 0 until the symbol's first tick.
        worth = self._measure(info, float(info.bid or price))
        if worth:
            self._measured.add(name)
            self._due_at[name] = now + RECHECK_SECONDS
        terms = [getattr(info, field) for field in SYMBOL_TERMS]
        terms += [worth["gain"], worth["loss"]] if worth else []
        if terms != self._terms.get(name):
            self._unsent[name] = {"info": plain(info), "worth": worth}
            self._terms[name] = terms

    def _measure(self, info: Any, price: float) -> Record | None:
        lots = float(info.volume_max)
        move = round(min(MEASURED_POINTS * info.point, price / 2), info.digits)
        if move <= 0:
            return None
        gain = self._mt5.order_calc_profit(BUY, info.name, lots, round(price - move, info.digits), price)
        loss = self._mt5.order_calc_profit(BUY, info.name, lots, round(price + move, info.digits), price)
        if not gain or not loss:
            return None
        return {"lots": lots, "price": price, "move": move, "gain": gain, "loss": loss}
