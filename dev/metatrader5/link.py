"""A connection to the simulated broker."""

import json
import socket
from typing import Any

from .records import Record


class Failure(Exception):
    """Its arguments are what `last_error()` will answer."""


def no_link() -> Failure:
    return Failure(-10004, "No IPC connection")


class Link:
    def __init__(self, port: int) -> None:
        self._socket = socket.create_connection(("127.0.0.1", port))
        self._socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self._lines = self._socket.makefile("rb")

    def receive(self) -> Record:
        line = self._lines.readline()
        if not line.endswith(b"\n"):
            raise no_link()
        message: Record = json.loads(line)
        return message

    def request(self, method: str, **params: Any) -> Any:
        message = {"jsonrpc": "2.0", "id": 1, "method": method, "params": params}
        self._socket.sendall(json.dumps(message).encode() + b"\n")
        answer = self.receive()
        if "error" in answer:
            raise Failure(answer["error"]["code"], answer["error"]["message"])
        return answer["result"]

    def call(self, name: str, *args: Any, **kwargs: Any) -> Any:
        return self.request("call", name=name, args=args, kwargs=kwargs)
