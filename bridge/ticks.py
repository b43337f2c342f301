"""Every tick of a symbol, once. The latest quote alone misses most of those in a fast market."""

from types import ModuleType

BID_AND_ASK_TICKS = 1
# A quote that was frozen for days must not start a download of days.
MAX_CATCH_UP_MS = 60_000

Quote = tuple[int, float, float]
WireTick = tuple[str, int, float, float]


class TickCursor:
    def __init__(self, mt5: ModuleType, symbol: str, since: int | None) -> None:
        """Starts at the broker time `since`, or else with the latest tick."""
        self._mt5 = mt5
        self._symbol = symbol
        self._last: Quote | None = None
        self._watermark = since
        # Ticks can share a millisecond, so a time alone does not say where we stopped.
        self._sent_at_watermark = 0
        mt5.symbol_select(symbol, True)

    def read(self) -> list[WireTick]:
        tick = self._mt5.symbol_info_tick(self._symbol)
        # One symbol without quotes must not blind the account: snapshots still carry the broker's profit.
        if tick is None:
            return []
        latest = (tick.time_msc, tick.bid, tick.ask)
        if latest == self._last or tick.time_msc == 0:
            return []

        went_back = self._last is not None and tick.time_msc < self._last[0]
        self._last = latest
        if self._watermark is None or went_back:
            self._watermark, self._sent_at_watermark = tick.time_msc, 0
            quotes = self._advance(tick.time_msc, latest)[-1:]
        else:
            quotes = self._advance(min(self._watermark, tick.time_msc), latest)
        return [(self._symbol, *quote) for quote in quotes]

    def _advance(self, watermark: int, latest: Quote) -> list[Quote]:
        stored = self._stored(max(watermark, latest[0] - MAX_CATCH_UP_MS), latest[0])
        already_sent = min(self._sent_at_watermark, _count_at(stored, watermark))
        # The tick history can lag behind the quote, or be missing altogether.
        if latest not in reversed(stored):
            stored.append(latest)
        fresh = stored[already_sent:]
        if latest[0] != watermark:
            self._sent_at_watermark = 0
        self._watermark = latest[0]
        self._sent_at_watermark += _count_at(fresh, latest[0])
        return fresh

    def _stored(self, first: int, last: int) -> list[Quote]:
        rows = self._mt5.copy_ticks_range(self._symbol, first // 1000, last // 1000 + 1, BID_AND_ASK_TICKS)
        if rows is None or len(rows) == 0:
            return []
        quotes = zip(rows["time_msc"].tolist(), rows["bid"].tolist(), rows["ask"].tolist())
        return [quote for quote in quotes if first <= quote[0] <= last]


def _count_at(quotes: list[Quote], time: int) -> int:
    return sum(quote[0] == time for quote in quotes)
