"""The MetaTrader5 package's functions, as strict as the real ones: exact types, and `None` on failure."""

from functools import wraps
from typing import Any, Callable

from .link import Failure, no_link
from .process import SUCCESS, Process
from .records import BAR_FIELDS, FLOAT_FIELDS, TICK_FIELDS, TICKET_FIELDS, Array, Record, to_array, to_records

MAX_COMMENT_LENGTH = 29

Function = Callable[..., Any]

process = Process()


def _takes(*types: type, failed: bool | None = None, **keywords: type) -> Callable[[Function], Function]:
    def strict(function: Function) -> Function:
        @wraps(function)
        def checked(*args: Any, **kwargs: Any) -> Any:
            try:
                if tuple(map(type, args)) != types[:len(args)] or kwargs and any(
                    type(value) is not keywords.get(name) for name, value in kwargs.items()
                ):
                    raise Failure(-2, "Invalid arguments")
                result = function(*args, **kwargs)
            except (Failure, OSError) as error:
                process.last_error = (error if isinstance(error, Failure) else no_link()).args
                return failed
            process.last_error = SUCCESS
            return result

        return checked

    return strict


def _for_wire(fields: Record) -> Record:
    return {name: str(value) if name in TICKET_FIELDS else value for name, value in fields.items()}


def _from_broker(name: str, *args: Any, **kwargs: Any) -> Any:
    return to_records(process.ask_broker(name, *args, **_for_wire(kwargs)))


def last_error() -> tuple[Any, ...]:
    return process.last_error


@_takes(str, failed=False, login=int, password=str, server=str, timeout=int, portable=bool)
def initialize(path: str, timeout: int = 60_000, portable: bool = False, **credentials: Any) -> bool:
    if not portable:
        raise Failure(-10003, "IPC initialize failed, the terminal is portable")
    process.attach(path, _for_wire(credentials), timeout)
    return True


@_takes()
def terminal_info() -> Any:
    info = process.cache.state("terminal") if process.polls else _from_broker("terminal_info")
    return info if process.algo_trading else info._replace(trade_allowed=False)


@_takes()
def account_info() -> Any:
    return process.cache.state("account") if process.polls else _from_broker("account_info")


@_takes()
def positions_get() -> Any:
    return process.cache.state("positions")


@_takes()
def orders_get() -> Any:
    return process.cache.state("orders")


@_takes(group=str)
def symbols_get(**selection: Any) -> Any:
    return _from_broker("symbols_get", **selection)


@_takes(str, bool, failed=False)
def symbol_select(symbol: str, enable: bool = True) -> bool:
    process.ask_broker("symbol_select", symbol, enable)
    process.selected = process.selected | {symbol} if enable else process.selected - {symbol}
    return True


@_takes(str)
def symbol_info(symbol: str) -> Any:
    return _from_broker("symbol_info", symbol)


@_takes(str)
def symbol_info_tick(symbol: str) -> Any:
    if symbol not in process.selected:
        raise Failure(-4, "Terminal: Not found")
    return process.cache.latest_tick(symbol)


@_takes(str, int, int, int)
def copy_ticks_range(symbol: str, first: int, last: int, flags: int) -> Array:
    if process.polls:
        return Array(TICK_FIELDS, process.cache.ticks(symbol, first * 1000, last * 1000))
    return to_array(TICK_FIELDS, process.ask_broker("copy_ticks_range", symbol, first, last, flags))


@_takes(str, int, int, int)
def copy_rates_from(*args: Any) -> Array:
    return to_array(BAR_FIELDS, process.ask_broker("copy_rates_from", *args))


@_takes(str, int, int, int)
def copy_rates_from_pos(*args: Any) -> Array:
    return to_array(BAR_FIELDS, process.ask_broker("copy_rates_from_pos", *args))


@_takes(int, int)
def history_deals_total(*dates: int) -> Any:
    return len(process.cache.deals(*dates)) if process.polls else _from_broker("history_deals_total", *dates)


@_takes(int, int, ticket=int, position=int)
def history_deals_get(*dates: int, **selection: int) -> Any:
    if dates and process.polls:
        return process.cache.deals(*dates)
    return _from_broker("history_deals_get", *dates, **selection)


@_takes(int, int, ticket=int, position=int)
def history_orders_get(*dates: int, **selection: int) -> Any:
    return _from_broker("history_orders_get", *dates, **selection)


@_takes(int, str, float, float, float)
def order_calc_profit(*args: Any) -> float:
    return float(process.ask_broker("order_calc_profit", *args))


def _trade_request(request: Record) -> Record:
    for name, value in request.items():
        expected = float if name in FLOAT_FIELDS else str if name in ("symbol", "comment") else int
        if type(value) is not expected or name == "comment" and len(str(value)) > MAX_COMMENT_LENGTH:
            raise Failure(-2, f'Invalid "{name}" argument')
    return _for_wire(request)


@_takes(dict)
def order_check(request: Record) -> Any:
    return _from_broker("order_check", _trade_request(request))


@_takes(dict)
def order_send(request: Record) -> Any:
    """Blocks until the broker answers."""
    return _from_broker("order_send", _trade_request(request))
