"""One process's link to its terminal, which the real package also keeps in globals."""

import json
import time
from pathlib import Path
from typing import Any

from .cache import Cache
from .link import Failure, Link, no_link
from .records import Record
from .terminal import STATUS_FILE

SUCCESS = (1, "Success")


class Process:
    def __init__(self) -> None:
        self.port = 0
        self.last_error: tuple[Any, ...] = SUCCESS
        self.algo_trading = False
        self.selected: set[str] = set()
        self._path = ""
        self._link: Link | None = None
        self._cache: Cache | None = None

    def attach(self, path: str, credentials: Record, timeout: int) -> None:
        self.algo_trading = _terminal_status(Path(path), timeout)["algo_trading"]
        link = Link(self.port)
        try:
            link.call("initialize", path, timeout=timeout, **credentials)
        except Failure:
            if credentials and (server := link.request("journal", path=path)):
                _write_journal(Path(path), f"authorization on {server} failed (Invalid account)")
            raise
        if credentials:
            _write_journal(Path(path), f"authorized on {credentials['server']}")
        self._path, self._link = path, link

    def ask_broker(self, name: str, *args: Any, **kwargs: Any) -> Any:
        if self._link is None:
            raise no_link()
        return self._link.call(name, *args, **kwargs)

    @property
    def polls(self) -> bool:
        return self._cache is not None

    @property
    def cache(self) -> Cache:
        """Fed only for a process that polls, which spares the others the cost of every tick."""
        if self._link is None:
            raise no_link()
        if self._cache is None:
            feed = Link(self.port)
            feed.call("initialize", self._path)
            self._cache = Cache(feed)
        return self._cache


def _terminal_status(program: Path, timeout: int) -> Any:
    status = program.with_name(STATUS_FILE)
    deadline = time.monotonic() + timeout / 1000
    while not status.exists():
        if not program.exists() or time.monotonic() > deadline:
            raise Failure(-10003, "IPC initialize failed, MetaTrader 5 x64 not found")
        time.sleep(0.01)
    return json.loads(status.read_text())


def _write_journal(program: Path, text: str) -> None:
    logs = program.with_name("logs")
    logs.mkdir(exist_ok=True)
    with open(logs / time.strftime("%Y%m%d.log"), "a", encoding="utf-16", newline="\r\n") as journal:
        journal.write(f"NN\t0\t{time.strftime('%H:%M:%S')}.000\tNetwork\t{text}\n")
