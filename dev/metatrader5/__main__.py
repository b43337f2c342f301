"""The real bridge, handed the stand-in. Its first argument is the simulated broker's link port."""

import sys

from bridge.server import serve

from . import api

api.process.port = int(sys.argv[1])
serve(api, sys.argv[2:])
