"""Serves a stand-in for both government portals on 127.0.0.1."""

import argparse
from contextlib import suppress

from dev.fake_portal.server import FakePortalServer

parser = argparse.ArgumentParser(prog="python -m dev.fake_portal", description=__doc__)
parser.add_argument("--port", type=int, default=8001)

with FakePortalServer(parser.parse_args().port) as server, suppress(KeyboardInterrupt):
    print(f"Fake portal at {server.url}; server/dev/README.md lists its numbers.")
    server.serve_forever()
