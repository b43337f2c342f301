"""The terms of held symbols, and what a move in each pays."""

from types import ModuleType
from typing import Any

from .calls import checked
from .wire import SYMBOL_TERMS, Record, plain

BUY = 0
# Profits are rounded to cents, so the measurement is a large one.
MEASURED_POINTS = 1000


class SymbolTracker:
    def __init__(self, mt5: ModuleType) -> None:
        self._mt5 = mt5
        self._reported: dict[str, list[Any]] = {}

    def changes(self, held: set[str], recheck: bool) -> list[Record]:
        self._reported = {name: terms for name, terms in self._reported.items() if name in held}
        changed = []
        for name in held:
            if name in self._reported and not recheck:
                continue
            info = checked(self._mt5, "symbol_info", self._mt5.symbol_info(name))
            worth = self._measure(info)
            terms = [getattr(info, field) for field in SYMBOL_TERMS]
            terms += [worth["gain"], worth["loss"]] if worth else []
            if terms != self._reported.get(name):
                self._reported[name] = terms
                changed.append({"info": plain(info), "worth": worth})
        return changed

    def _measure(self, info: Any) -> Record | None:
        lots, price = float(info.volume_max), float(info.bid)
        move = round(min(MEASURED_POINTS * info.point, price / 2), info.digits)
        if move <= 0:
            return None
        gain = self._mt5.order_calc_profit(BUY, info.name, lots, round(price - move, info.digits), price)
        loss = self._mt5.order_calc_profit(BUY, info.name, lots, round(price + move, info.digits), price)
        if not gain or not loss:
            return None
        return {"lots": lots, "price": price, "move": move, "gain": gain, "loss": loss}
