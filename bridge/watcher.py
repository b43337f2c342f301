"""Polls the terminal, which has no callbacks, and pushes what changed."""

import time
from operator import attrgetter, itemgetter
from types import ModuleType
from typing import Any, NamedTuple

from .calls import CallFailed, checked
from .deals import DealTracker
from .symbols import SymbolTracker
from .ticks import TickCursor, WireTick
from .wire import Record, notify, plain

# Without ticks, the account is read this often.
STATE_SECONDS = 0.04
HEARTBEAT_SECONDS = 1.0
# A terminal that answers slowly must not be polled without a break.
SHORTEST_PAUSE_SECONDS = 0.0005
# How long a new balance waits for the deal that explains it.
DEAL_WAIT_SECONDS = 0.25

_terminal_terms = attrgetter("connected", "trade_allowed", "tradeapi_disabled")
_account_terms = attrgetter("login", "server", "balance", "credit", "trade_allowed", "trade_expert")
_position_terms = attrgetter("ticket", "type", "volume", "price_open", "sl", "tp", "swap")
_order_terms = attrgetter("ticket", "type", "volume_current", "price_open")
_valuation = attrgetter("price_current", "profit")


class State(NamedTuple):
    terminal: Any
    account: Any
    positions: Any
    orders: Any

    def terms(self) -> tuple[Any, ...]:
        book = *map(_position_terms, self.positions), *map(_order_terms, self.orders)
        return _terminal_terms(self.terminal), _account_terms(self.account), book

    def valuation(self) -> list[Any]:
        return [*map(_valuation, self.positions)]

    def symbols_traded_by(self, later: "State") -> set[str]:
        kept = set(map(_position_terms, later.positions))
        return {position.symbol for position in self.positions if _position_terms(position) not in kept}


class Watcher:
    def __init__(self, mt5: ModuleType) -> None:
        self._mt5 = mt5
        self._named: set[str] = set()
        self._held: set[str] = set()
        self._poll_seconds = STATE_SECONDS
        self._history_is_slow = False
        self._cursors: dict[str, TickCursor] = {}
        self._deals = DealTracker(mt5)
        self._symbols = SymbolTracker(mt5)
        self._sent: State | None = None
        self._unsent_deals: list[Any] = []
        self._unreadable = False
        self._deal_wait_until: float | None = None
        self._polled_at = 0.0
        self._state_due = 0.0
        self._heartbeat_due = 0.0

    def configure(self, params: Record) -> None:
        self._named = set(params["symbols"])
        self._poll_seconds = params.get("pollMs", self._poll_seconds * 1000) / 1000
        self._history_is_slow = params.get("historyIsSlow", False)
        self._state_due = 0.0
        # Now, so that no tick falls between the answer and the next poll.
        if not self._unreadable and (self._sent is None or self._sent.terminal.connected):
            self._follow(self._held | self._named, (), time.perf_counter())

    def pause(self) -> None:
        """The interval runs from the last poll's start, so that a busy poll does not delay the next."""
        due = self._polled_at + (self._poll_seconds if self._held else STATE_SECONDS)
        # Unlike a wait on a lock, this uses a high-resolution timer on Windows, from Python 3.11 on.
        time.sleep(max(due - time.perf_counter(), SHORTEST_PAUSE_SECONDS))

    def poll(self) -> None:
        now = self._polled_at = time.perf_counter()
        beat = now >= self._heartbeat_due
        ticks = self._read_ticks(now)
        if ticks or beat or now >= self._state_due:
            self._state_due = now + STATE_SECONDS
            try:
                self._report(ticks, now, beat)
            except CallFailed as failure:
                self._report_failure(failure)
        if beat:
            self._heartbeat_due = now + HEARTBEAT_SECONDS
            notify("heartbeat")

    def _read_ticks(self, now: float) -> list[WireTick]:
        ticks = [tick for cursor in self._cursors.values() for tick in cursor.read(now)]
        # Symbols that moved together must arrive together, or a hedge would look like a loss.
        if ticks and len(self._cursors) > 1:
            ticks += [tick for cursor in self._cursors.values() for tick in cursor.read(now)]
            ticks.sort(key=itemgetter(1))
        return ticks

    def _read(self, name: str) -> Any:
        return checked(self._mt5, name, getattr(self._mt5, name)())

    def _report(self, ticks: list[WireTick], now: float, beat: bool) -> None:
        state = State(*map(self._read, ("terminal_info", "account_info", "positions_get", "orders_get")))
        sent = self._sent
        changed = sent is None or state.terms() != sent.terms()
        if changed or self._deal_wait_until:
            self._take_in(state, now)
        if state.terminal.connected and not self._history_is_slow:
            self._unsent_deals += self._deals.read(now)
        changed |= bool(self._unsent_deals)

        # The account is read after the ticks and sent before them, so none meets a position that is gone.
        if changed and self._is_consistent(state, ticks, now):
            self._send(state, self._symbols.changes(state.positions, now))
        if ticks:
            notify("ticks", ticks=ticks)
        if changed or sent is None:
            return
        if beat or self._symbols.recheck_one(state.positions, now):
            symbols = self._symbols.changes(state.positions, now)
            if symbols or state.valuation() != sent.valuation():
                self._send(state, symbols)

    def _take_in(self, state: State, now: float) -> None:
        self._held = {position.symbol for position in state.positions}
        if not state.terminal.connected:
            # So that a reconnect brings no backlog of ticks.
            self._cursors.clear()
            return
        was_connected = self._sent is not None and self._sent.terminal.connected
        self._follow(self._held | self._named, state.positions if was_connected else (), now)
        self._deals.note(state.account, state.positions, now)

    def _is_consistent(self, state: State, ticks: list[WireTick], now: float) -> bool:
        """Whether the balance and the deals agree, or we have waited for that as long as is safe."""
        if self._unsent_deals:
            agree = self._read("account_info").balance == state.account.balance
        elif self._sent is None or self._sent.symbols_traded_by(state) & {tick[0] for tick in ticks}:
            return True
        else:
            agree = self._sent.account.balance == state.account.balance
        self._deal_wait_until = None if agree else self._deal_wait_until or now + DEAL_WAIT_SECONDS
        return self._deal_wait_until is None or now >= self._deal_wait_until

    def _send(self, state: State, symbols: list[Record]) -> None:
        notify("snapshot", **plain(state), deals=plain(self._unsent_deals), symbols=symbols)
        self._sent, self._unsent_deals = state, []
        self._unreadable, self._deal_wait_until = False, None

    def _follow(self, wanted: set[str], filled: Any, now: float) -> None:
        for symbol in self._cursors.keys() - wanted:
            del self._cursors[symbol]
        for symbol in wanted - self._cursors.keys():
            fills = [position.time_msc for position in filled if position.symbol == symbol]
            self._cursors[symbol] = TickCursor(self._mt5, symbol, min(fills, default=None), now)

    def _report_failure(self, failure: CallFailed) -> None:
        if not self._unreadable:
            notify("unreadable", name=failure.name, code=failure.code, message=str(failure))
        self._unreadable, self._sent, self._held = True, None, set()
        self._cursors.clear()
        self._symbols = SymbolTracker(self._mt5)
