import sys
from importlib import import_module

from .server import serve

serve(import_module("MetaTrader5"), sys.argv[1:])
