"""Runs the package's functions with exactly the types that it insists on."""

from types import ModuleType
from typing import Any, Callable

from .wire import WIDE_FIELDS, Record

INVALID_PARAMS = -2
ACTION_DEAL, ACTION_STOPS, ACTION_REMOVE = 1, 6, 8

Cast = Callable[[Any], Any]

REQUEST_FIELDS: dict[str, Cast] = {
    **dict.fromkeys("action magic order deviation type type_filling type_time expiration".split(), int),
    **dict.fromkeys(["position", "position_by"], int),
    **dict.fromkeys(["volume", "price", "stoplimit", "sl", "tp"], float),
    **dict.fromkeys(["symbol", "comment"], str),
}


def _trade_request(fields: Record) -> Record:
    """JSON makes 1 of 1.0, and the package refuses an int where it expects a float."""
    return {name: REQUEST_FIELDS[name](value) for name, value in fields.items() if value is not None}


ALLOWED: dict[str, tuple[Cast, ...]] = {
    "initialize": (str,),
    "terminal_info": (),
    "account_info": (),
    "positions_get": (),
    "orders_get": (),
    "symbols_get": (),
    "symbol_select": (str, bool),
    "symbol_info": (str,),
    "symbol_info_tick": (str,),
    "copy_ticks_range": (str, int, int, int),
    "copy_rates_from": (str, int, int, int),
    "copy_rates_from_pos": (str, int, int, int),
    "history_deals_total": (int, int),
    "history_deals_get": (int, int),
    "history_orders_get": (int, int),
    "order_calc_profit": (int, str, float, float, float),
    "order_check": (_trade_request,),
    "order_send": (_trade_request,),
}


class CallFailed(Exception):
    def __init__(self, name: str, code: int, message: str) -> None:
        super().__init__(message)
        self.name = name
        self.code = code


def checked(mt5: ModuleType, name: str, result: Any) -> Any:
    """`None` is a failure, and must never pass for an empty answer."""
    if result is None or result is False:
        raise CallFailed(name, *mt5.last_error())
    return result


def call(mt5: ModuleType, params: Record, may_open: bool) -> Any:
    name = str(params.get("name"))
    try:
        casts = ALLOWED[name]
        args = [casts[index](value) for index, value in enumerate(params.get("args", []))]
        kwargs = {
            key: int(value) if key in WIDE_FIELDS else value
            for key, value in params.get("kwargs", {}).items()
        }
    except (LookupError, TypeError, ValueError, AttributeError):
        # The cause would quote the value, which may be a password.
        raise CallFailed(name, INVALID_PARAMS, "The bridge allows no such call") from None

    if name == "order_send" and not (args and (may_open or _opens_nothing(args[0]))):
        raise CallFailed(name, INVALID_PARAMS, "The bridge sends nothing that could open a trade")
    if name in ("order_check", "order_send"):
        return checked(mt5, name, _submit(mt5, name, args[0]))
    function = getattr(mt5, name)
    return checked(mt5, name, function(*args, **kwargs) if kwargs else function(*args))


def _opens_nothing(request: Record) -> bool:
    """A close is a deal the other way, and only its position tells it from a new trade."""
    if request.get("action") == ACTION_DEAL:
        return bool(request.get("position", 0) > 0)
    return request.get("action") in (ACTION_STOPS, ACTION_REMOVE)


def _submit(mt5: ModuleType, name: str, request: Record) -> Any:
    function = getattr(mt5, name)
    result = function(request)
    if result is None:
        code, message = mt5.last_error()
        # Some builds take the request only as keywords. Nothing has been sent at this point.
        if code == INVALID_PARAMS and "Unnamed arguments" in message:
            return function(**request)
    return result
