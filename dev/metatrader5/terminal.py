"""Stands in for terminal64.exe: it reads its start-up file, and runs until it is stopped."""

import json
import os
import sys
from configparser import ConfigParser
from pathlib import Path

# How the stand-in package finds a running terminal.
STATUS_FILE = "status.json"


def main() -> None:
    program, portable, config = sys.argv[1:]
    if portable != "/portable" or not config.startswith("/config:"):
        sys.exit("Expected /portable /config:<ini>")
    settings = ConfigParser(interpolation=None)
    settings.read(config.removeprefix("/config:"), encoding="utf-16")
    experts = [settings["Experts"].get(key) for key in ("Enabled", "AllowLiveTrading", "Account")]

    status = Path(program).with_name(STATUS_FILE)
    unfinished = status.with_suffix(".new")
    unfinished.write_text(json.dumps({"pid": os.getpid(), "algo_trading": experts == ["1", "1", "0"]}))
    unfinished.replace(status)
    # Ends with the engine, as Windows makes the real one do.
    sys.stdin.read()


if __name__ == "__main__":
    main()
