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
        self._ticks: dict[str, list[Any]] = {}
        self._latest: dict[str, Any] = {}
        self._valuations: dict[str, list[float]] = {}
        self._deals: dict[int, Any] = {}
        link.request("mirror")
        threading.Thread(target=self._follow, args=[link], daemon=True).start()

    def state(self, part: str) -> Any:
        with self._lock:
            self._wait_while_hung()
            if self._failure and (part == "positions" or not self._state):
                raise Failure(*self._failure)
            if part == "positions" and self._valuations:
                self._state[part] = tuple(map(self._repriced, self._state[part]))
                self._valuations = {}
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
            self._valuations = params.get("valuations", self._valuations)
        elif method == "unreadable":
            self._failure = (params["code"], params["message"])
        elif method == "snapshot":
            self._deals.update((deal.ticket, deal) for deal in to_records(params.pop("deals")))
            self._state = {part: to_records(value) for part, value in params.items()}
            self._failure = None
            self._valuations = {}

    def _add_tick(self, symbol: str, tick: Any) -> None:
        ticks = self._ticks.setdefault(symbol, [])
        ticks.append(tick)
        self._latest[symbol] = tick
        if len(ticks) > 2 * TICKS_KEPT:
            del ticks[:TICKS_KEPT]

    def _repriced(self, position: Any) -> Any:
        price, profit = self._valuations.get(str(position.ticket), (position.price_current, position.profit))
        return position._replace(price_current=float(price), profit=float(profit))
