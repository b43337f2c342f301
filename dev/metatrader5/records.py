"""From the simulated broker's JSON to the types that the real package returns."""

from collections import namedtuple
from functools import cache
from operator import call
from types import SimpleNamespace
from typing import Any, NoReturn, Sequence

Record = dict[str, Any]

TICK_FIELDS = tuple("time bid ask last volume time_msc flags volume_real".split())
BAR_FIELDS = tuple("time open high low close tick_volume spread real_volume".split())

TICKET_FIELDS = frozenset(
    "login magic ticket identifier deal order position position_id position_by position_by_id".split()
)
FLOAT_FIELDS = frozenset(
    """ask balance bid commission credit equity fee margin point price price_current price_open profit sl
    stoplimit swap tp trade_contract_size trade_tick_size trade_tick_value volume volume_current
    volume_initial volume_max volume_min volume_step""".split()
)


@cache
def _record_type(fields: tuple[str, ...]) -> Any:
    return namedtuple("Record", fields)


@cache
def _casts(names: tuple[str, ...]) -> list[Any]:
    return [int if name in TICKET_FIELDS else float if name in FLOAT_FIELDS else to_records for name in names]


def to_records(value: Any) -> Any:
    if isinstance(value, dict):
        fields = tuple(value)
        return _record_type(fields)._make(map(call, _casts(fields), value.values()))
    return tuple(map(to_records, value)) if isinstance(value, list) else value


def to_tick(time_msc: int, bid: float, ask: float) -> Any:
    return _record_type(TICK_FIELDS)(time_msc // 1000, float(bid), float(ask), 0.0, 0, time_msc, 6, 0.0)


class Array:
    """As much of numpy's structured array as the bridge may use, so that tests need nothing installed."""

    def __init__(self, names: tuple[str, ...], rows: Sequence[Any]) -> None:
        self.dtype = SimpleNamespace(names=names)
        self._rows = rows

    def __len__(self) -> int:
        return len(self._rows)

    def __bool__(self) -> NoReturn:
        raise ValueError("The truth value of an array is ambiguous")

    def __getitem__(self, name: str) -> "Array":
        column = self.dtype.names.index(name)
        return Array((), [row[column] for row in self._rows])

    def tolist(self) -> list[Any]:
        return list(self._rows)


def to_array(names: tuple[str, ...], rows: list[Record]) -> Array:
    return Array(names, [tuple(row[name] for name in names) for row in rows])
