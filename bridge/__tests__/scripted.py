"""A package whose every answer a test sets by hand."""

from collections import namedtuple

from bridge.wire import SYMBOL_FIELDS
from dev.metatrader5.records import TICK_FIELDS, Array, to_tick


def record(**fields):
    return namedtuple("Record", fields)(**fields)


def position(symbol="EURUSD", time_msc=0, profit=0.0, sl=0.0):
    terms = {"type": 0, "volume": 1.0, "price_open": 1.0, "price_current": 1.0, "tp": 0.0, "swap": 0.0}
    return record(ticket=2**63, identifier=9, symbol=symbol, time_msc=time_msc, profit=profit, sl=sl, **terms)


def deal(ticket, profit=0.0, type=0):
    costs = dict.fromkeys(["commission", "swap", "fee"], 0.0)
    return record(ticket=ticket, position_id=9, type=type, volume=1.0, profit=profit, **costs)


class ScriptedPackage:
    def __init__(self):
        self.connected, self.balance, self.error = True, 100.0, (-1, "Call failed")
        self.positions, self.deals, self.history_reads = (), (), 0
        self.ticks = {"EURUSD": [], "XAUUSD": []}
        self.keeps_ticks, self.selected = True, set()
        self.contract_size, self.described = 100_000, []

    def add_ticks(self, symbol, *ticks):
        self.ticks[symbol] += [to_tick(time, bid, bid) for time, bid in ticks]

    def last_error(self):
        return self.error

    def terminal_info(self):
        return record(connected=self.connected, trade_allowed=True, tradeapi_disabled=False)

    def account_info(self):
        allowed = {"trade_allowed": True, "trade_expert": True}
        return record(login=7, server="Demo", balance=self.balance, credit=0.0, **allowed)

    def positions_get(self):
        return self.positions

    def orders_get(self):
        return ()

    def history_deals_get(self, first, last):
        self.history_reads += 1
        return self.deals

    def history_deals_total(self, first, last):
        self.history_reads += 1
        return None if self.deals is None else len(self.deals)

    def symbol_select(self, symbol, enable):
        self.selected |= {symbol} & self.ticks.keys()
        return symbol in self.selected

    def symbol_info(self, symbol):
        self.described.append(symbol)
        terms = {"name": symbol, "digits": 5, "point": 0.00001, "volume_max": 1.0, "unused": 1}
        return record(**dict.fromkeys(SYMBOL_FIELDS, 0) | terms) if symbol in self.selected else None

    def order_calc_profit(self, side, symbol, lots, opened, closed):
        return round((closed - opened) * lots * self.contract_size, 2)

    def symbol_info_tick(self, symbol):
        return self.ticks[symbol][-1] if self.ticks.get(symbol) else None

    def copy_ticks_range(self, symbol, first, last, flags):
        rows = [tick for tick in self.ticks[symbol] if first * 1000 <= tick.time_msc <= last * 1000]
        return Array(TICK_FIELDS, rows) if self.keeps_ticks else None
