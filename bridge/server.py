"""The process: one request at a time, and polling in between once it is asked to watch."""

import ctypes
import json
import os
import signal
import sys
import threading
import traceback
from argparse import ArgumentParser
from queue import SimpleQueue
from types import ModuleType
from typing import Any, NoReturn

from .calls import CallFailed, call
from .watcher import Watcher
from .wire import Record, notify, plain, send

ROWS_PER_LINE = 100
METHOD_NOT_FOUND = -32601
INTERNAL_ERROR = -32603
PR_SET_PDEATHSIG = 1


class Server:
    def __init__(self, mt5: ModuleType, may_open: bool) -> None:
        self._mt5 = mt5
        self._may_open = may_open
        self._watcher: Watcher | None = None

    def run(self) -> NoReturn:
        """Until it watches, it reads its own input, so that an order never waits for a second thread."""
        for line in sys.stdin.buffer:
            self._answer(line)
            if self._watcher:
                self._keep_watching(self._watcher)
        os._exit(0)

    def _keep_watching(self, watcher: Watcher) -> NoReturn:
        requests: SimpleQueue[bytes] = SimpleQueue()
        threading.Thread(target=_read_until_parent_leaves, args=[requests], daemon=True).start()
        while True:
            while not requests.empty():
                self._answer(requests.get())
            watcher.poll()
            watcher.pause()

    def _answer(self, line: bytes) -> None:
        request_id = None
        try:
            request = json.loads(line)
            request_id = request["id"]
            send(id=request_id, result=self._dispatch(request["method"], request["params"]))
        except CallFailed as failure:
            send(id=request_id, error={"code": failure.code, "message": str(failure)})
        except Exception as error:
            # Only its kind: the text could quote a password.
            send(id=request_id, error={"code": INTERNAL_ERROR, "message": type(error).__name__})

    def _dispatch(self, method: str, params: Record) -> Any:
        if method in ("call", "list"):
            result = plain(call(self._mt5, params, self._may_open))
            return _send_in_lines(result) if method == "list" else result
        if method != "watch":
            raise CallFailed(method, METHOD_NOT_FOUND, "No such method")
        watcher = self._watcher or Watcher(self._mt5)
        watcher.configure(params)
        self._watcher = watcher
        return None


def _send_in_lines(rows: list[Record]) -> int:
    starts = range(0, len(rows), ROWS_PER_LINE)
    for start in starts:
        notify("rows", rows=rows[start:start + ROWS_PER_LINE])
    return len(starts)


def _read_until_parent_leaves(requests: "SimpleQueue[bytes]") -> None:
    try:
        for line in sys.stdin.buffer:
            requests.put(line)
    finally:
        os._exit(0)


def serve(mt5: ModuleType, arguments: list[str]) -> NoReturn:
    parser = ArgumentParser("bridge")
    parser.add_argument("--may-open", action="store_true", help="for the doctor: allow opening a trade")
    may_open = parser.parse_args(arguments).may_open

    # A stuck call holds the interpreter's lock, so no thread of ours could see the parent go, and the system
    # has to. On Windows, Node does that by putting its children in a job that ends with it.
    if sys.platform == "linux":
        ctypes.CDLL(None).prctl(PR_SET_PDEATHSIG, signal.SIGKILL)
    # Ctrl-C reaches the whole console, but the engine still needs us while it hands its accounts over.
    signal.signal(signal.SIGINT, signal.SIG_IGN)

    try:
        Server(mt5, may_open).run()
    except Exception:
        traceback.print_exc(chain=False)
    finally:
        # Python's own shutdown aborts while a thread reads the input, and a crash dump holds the password.
        os._exit(1)
