"""Every tick of a symbol, once. The latest quote alone misses most of those in a fast market."""

from math import inf
from types import ModuleType
from typing import Any, Sequence

ALL_TICKS = -1
# A quote that was frozen for days must not start a download of days.
MAX_CATCH_UP_MS = 60_000
# How long a quote waits for the ticks before it. Sent after it, they could hit a trail that it had moved.
HISTORY_WAIT_SECONDS = 0.05

Quote = tuple[int, float, float]
WireTick = tuple[str, int, float, float]


def _quote_of(tick: Any) -> Quote | None:
    return None if tick is None or tick.time_msc == 0 else (int(tick.time_msc), tick.bid, tick.ask)


class TickCursor:
    def __init__(self, mt5: ModuleType, symbol: str, since: int | None, now: float) -> None:
        """Starts at the broker time `since`, or else with the tick that is the latest now."""
        self._mt5 = mt5
        self._symbol = symbol
        self._started_at = now
        self._watermark = since
        # Ticks can share a millisecond, so a time alone does not say where we stopped.
        self._sent_at_watermark: list[Quote] = []
        self._look_again_after = inf
        self._awaited: Quote | None = None
        self._wait_until = 0.0
        mt5.symbol_select(symbol, True)
        self._last_tick = mt5.symbol_info_tick(symbol) if since is None else None
        latest = _quote_of(self._last_tick)
        self._first = self._start_at(latest) if latest else []

    def read(self, now: float) -> Sequence[WireTick]:
        tick = self._mt5.symbol_info_tick(self._symbol)
        # Nearly every poll ends here.
        if tick == self._last_tick and now <= self._look_again_after and not self._first:
            return ()
        quotes, self._first = self._first, []
        latest = _quote_of(tick)
        # One symbol without quotes must not blind the account: snapshots still carry the broker's profit.
        if latest and (tick != self._last_tick or now > self._look_again_after):
            quotes += self._advance(latest, now)
        self._last_tick = tick
        return [(self._symbol, *quote) for quote in quotes]

    def _start_at(self, quote: Quote) -> list[Quote]:
        self._watermark, self._sent_at_watermark = quote[0], [quote]
        return [quote]

    def _advance(self, latest: Quote, now: float) -> list[Quote]:
        if self._watermark is None:
            self._watermark = latest[0] - round((now - self._started_at) * 1000)
        if latest[0] < self._watermark:
            return self._start_at(latest)

        stored = self._stored(max(self._watermark, latest[0] - MAX_CATCH_UP_MS), latest[0])
        fresh = self._unsent(stored, self._watermark)
        if self._gives_up_on_history(stored, latest, now) and self._sent_at_watermark[-1:] != [latest]:
            fresh.append(latest)
        if fresh:
            self._watermark = fresh[-1][0]
            sent = self._sent_at_watermark + fresh
            self._sent_at_watermark = [quote for quote in sent if quote[0] == self._watermark]
        # A price can leave and come back within a millisecond, so only a look that finds nothing is the last.
        self._look_again_after = now if fresh or latest not in self._sent_at_watermark else inf
        return fresh

    def _stored(self, first: int, last: int) -> list[Quote]:
        rows = self._mt5.copy_ticks_range(self._symbol, first // 1000, last // 1000 + 1, ALL_TICKS)
        if rows is None or len(rows) == 0:
            return []
        quotes = zip(rows["time_msc"].tolist(), rows["bid"].tolist(), rows["ask"].tolist())
        return [quote for quote in quotes if first <= quote[0] <= last]

    def _unsent(self, stored: list[Quote], watermark: int) -> list[Quote]:
        rest = iter(stored)
        # Each `in` uses up the iterator as far as its match.
        if all(quote in rest for quote in self._sent_at_watermark):
            return list(rest)
        return [quote for quote in stored if quote[0] > watermark]

    def _gives_up_on_history(self, stored: list[Quote], latest: Quote, now: float) -> bool:
        """It can fail, or lag behind the quote. Once a wait has run out, none follows until it catches up."""
        if latest in reversed(stored):
            self._awaited = None
            return False
        if self._awaited is None or now < self._wait_until and self._awaited in stored:
            self._awaited, self._wait_until = latest, now + HISTORY_WAIT_SECONDS
        return now >= self._wait_until
