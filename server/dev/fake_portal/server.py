import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

from dev.fake_portal.routes import ROUTES, Request, Response, create_json_response
from dev.fake_portal.state import PortalState


class FakePortalServer(ThreadingHTTPServer):
    request_queue_size = 256

    def __init__(self, port: int) -> None:
        super().__init__(("127.0.0.1", port), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.state = PortalState()
        self.routes = dict(ROUTES)


class RequestHandler(BaseHTTPRequestHandler):
    server: FakePortalServer
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def handle(self) -> None:
        # A client that timed out has closed its connection.
        with suppress(ConnectionError):
            super().handle()

    def do_POST(self) -> None:
        response = self.dispatch_request()
        self.send_response_only(response.status_code)
        self.send_header("Content-Type", response.content_type)
        self.send_header("Content-Length", str(len(response.content)))
        self.end_headers()
        self.wfile.write(response.content)

    do_GET = do_POST

    def dispatch_request(self) -> Response:
        content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        url = urlsplit(self.path)
        route = self.server.routes.get(f"{self.command} {url.path}")
        if route is None:
            return create_json_response({"message": f"No route for {url.path}."}, 404)
        try:
            body = json.loads(content or b"{}")
            request = Request(dict(self.headers), dict(parse_qsl(url.query)), body)
            return route(self.server.state, request)
        except (KeyError, TypeError, ValueError) as error:
            return create_json_response({"message": f"Invalid request: {error!r}"}, 400)
