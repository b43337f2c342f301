"""What a terminal holds in memory. The simulated broker feeds it in the background."""

import threading
import time
from bisect import bisect_left, bisect_right
from math import inf
from operator import attrgetter
from typing import Any

from .link import Failure, Link, no_link
from .records import Record, to_records, to_tick

TICKS_KEPT = 20_000
# When the broker falls silent the terminal hangs, and every read with it.
HUNG_AFTER_SECONDS = 2.0
NO_TICK = to_tick(0, 0, 0)

_time_msc = attrgetter("time_msc")


class Cache:
    def __init__(self, link: Link) -> None:
        self._lock = threading.Lock()
        self._changed = threading.Condition(self._lock)
        self._answers_until = -inf
        self._linked = True
        self._failure: tuple[int, str] | None = None
        self._state: Record = {}
        self._symbols: dict[str, Record] = {}
        self._ticks: dict[str, list[Any]] = {}
        self._latest: dict[str, Any] = {}
        self._moved: dict[str, Any] = {}
        self._deals: dict[int, Any] = {}
        link.request("mirror")
        threading.Thread(target=self._follow, args=[link], daemon=True).start()

    def state(self, part: str) -> Any:
        with self._lock:
            self._wait_while_hung()
            if self._failure and (part == "positions" or not self._state):
                raise Failure(*self._failure)
            if part == "positions" and self._moved:
                self._state[part] = tuple(map(self._repriced, self._state[part]))
                self._moved.clear()
            return self._state[part]

    def latest_tick(self, symbol: str) -> Any:
        if time.monotonic() > self._answers_until:
            with self._lock:
                self._wait_while_hung()
        return self._latest.get(symbol, NO_TICK)

    def ticks(self, symbol: str, first_ms: int, last_ms: int) -> list[Any]:
        with self._lock:
            ticks = self._ticks.get(symbol, [])
            start = bisect_left(ticks, first_ms, key=_time_msc)
            return ticks[start:bisect_right(ticks, last_ms, key=_time_msc)]

    def deals(self, first: int, last: int) -> tuple[Any, ...]:
        """Only those made since the cache began."""
        with self._lock:
            return tuple(deal for deal in self._deals.values() if first <= deal.time <= last)

    def _wait_while_hung(self) -> None:
        while self._linked and time.monotonic() > self._answers_until:
            self._changed.wait()
        if not self._linked:
            raise no_link()

    def _follow(self, link: Link) -> None:
        try:
            while True:
                message = link.receive()
                with self._lock:
                    self._apply(message["method"], message["params"])
                    self._answers_until = time.monotonic() + HUNG_AFTER_SECONDS
                    self._changed.notify_all()
        except (Failure, OSError):
            with self._lock:
                self._linked, self._answers_until = False, -inf
                self._changed.notify_all()

    def _apply(self, method: str, params: Record) -> None:
        if method == "ticks":
            for symbol, *quote in params["ticks"]:
                self._add_tick(symbol, to_tick(*quote))
        elif method == "unreadable":
            self._failure = (params["code"], params["message"])
        elif method == "snapshot":
            self._deals.update((deal.ticket, deal) for deal in to_records(params.pop("deals")))
            self._symbols.update((symbol["info"]["name"], symbol) for symbol in params.pop("symbols"))
            self._state = {part: to_records(value) for part, value in params.items()}
            self._failure = None
            self._moved.clear()

    def _add_tick(self, symbol: str, tick: Any) -> None:
        ticks = self._ticks.setdefault(symbol, [])
        ticks.append(tick)
        self._latest[symbol] = tick
        if len(ticks) > 2 * TICKS_KEPT:
            del ticks[:TICKS_KEPT]
        if 0 < tick.bid <= tick.ask:
            self._moved[symbol] = tick

    def _repriced(self, position: Any) -> Any:
        tick = self._moved.get(position.symbol)
        info, worth = self._symbols[position.symbol]["info"], self._symbols[position.symbol]["worth"]
        if tick is None or worth is None:
            return position
        price, direction = (tick.bid, 1) if position.type == 0 else (tick.ask, -1)
        move = (price - position.price_open) * direction
        per_lot = abs(worth["gain" if move >= 0 else "loss"]) / worth["lots"] / worth["move"]
        if info["name"].startswith(self._state["account"].currency + info["currency_profit"]):
            per_lot *= worth["price"] / price
        return position._replace(price_current=price, profit=round(move * position.volume * per_lot, 2))
