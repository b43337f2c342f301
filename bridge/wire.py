"""Between the package's values and JSON lines."""

import json
import sys
from math import isfinite
from typing import Any

Record = dict[str, Any]

# JavaScript's numbers cannot hold these.
WIDE_FIELDS = frozenset(
    "ticket identifier order deal position position_id position_by position_by_id magic login".split()
)

# A symbol's record has about a hundred fields, and a broker can have thousands of symbols.
SYMBOL_TERMS = """
    name description path digits point trade_mode trade_calc_mode trade_exemode filling_mode
    trade_stops_level trade_freeze_level trade_tick_size trade_contract_size
    volume_min volume_max volume_step currency_base currency_profit
""".split()
SYMBOL_FIELDS = SYMBOL_TERMS + ["bid", "ask", "trade_tick_value"]

_encode = json.JSONEncoder(separators=(",", ":")).encode


def plain(value: Any) -> Any:
    """Named tuples and numpy's rows become objects, and its numbers Python's."""
    if hasattr(value, "_asdict"):
        return _plain_record(value._asdict())
    if hasattr(value, "dtype"):
        names = value.dtype.names
        return [dict(zip(names, row)) for row in value.tolist()] if names else value.tolist()
    if isinstance(value, (tuple, list)):
        return [plain(item) for item in value]
    return value


def _plain_record(fields: Record) -> Record:
    record = {name: fields[name] for name in SYMBOL_FIELDS} if "trade_contract_size" in fields else fields
    for name, value in record.items():
        if name in WIDE_FIELDS:
            record[name] = str(value)
        elif isinstance(value, float):
            # JSON has no infinity, and one in a field that nobody reads would spoil the whole line.
            if not isfinite(value):
                record[name] = None
        elif not isinstance(value, (int, str)):
            record[name] = plain(value)
    return record


def send(**message: Any) -> None:
    # As bytes, which Windows neither recodes nor gives a carriage return.
    sys.stdout.buffer.write(_encode({"jsonrpc": "2.0", **message}).encode() + b"\n")
    sys.stdout.buffer.flush()


def notify(method: str, **params: Any) -> None:
    send(method=method, params=params)
