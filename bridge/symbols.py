"""The terms of held symbols, and what a move in each pays."""

from types import ModuleType
from typing import Any

from .wire import SYMBOL_TERMS, Record, plain

BUY = 0
# Profits are rounded to cents, so the measurement is a large one.
MEASURED_POINTS = 1000


class SymbolTracker:
    def __init__(self, mt5: ModuleType) -> None:
        self._mt5 = mt5
        self._reported: dict[str, list[Any]] = {}

    def changes(self, positions: Any, recheck: bool) -> list[Record]:
        held = {position.symbol: position.price_current for position in positions}
        self._reported = {name: terms for name, terms in self._reported.items() if name in held}
        changed = []
        for name, price in held.items():
            if name in self._reported and not recheck:
                continue
            info = self._mt5.symbol_info(name)
            # It is asked for again at the next heartbeat, and must not blind the rest of the account.
            if info is None:
                continue
            # The bid is 0 until the symbol's first tick.
            worth = self._measure(info, float(info.bid or price))
            terms = [getattr(info, field) for field in SYMBOL_TERMS]
            terms += [worth["gain"], worth["loss"]] if worth else []
            if terms != self._reported.get(name):
                self._reported[name] = terms
                changed.append({"info": plain(info), "worth": worth})
        return changed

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
