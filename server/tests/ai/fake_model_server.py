"""A chat completions server on a loopback port that records requests and returns scripted replies."""

import json
import threading
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass(frozen=True)
class Reply:
    status_code: int = 200
    body: str = "{}"
    is_hanging: bool = False


def build_completion(content, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return Reply(body=json.dumps({"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}))


def build_output(**fields):
    return build_completion(json.dumps(fields))


class FakeModelServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.replies = [build_output(answer="Within range.")]
        """Returned in order. The last reply repeats."""
        self.requests = []
        self.authorization_headers = []
        self.stop_event = threading.Event()


class RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        server = self.server
        server.requests.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        server.authorization_headers.append(self.headers["Authorization"])
        reply = server.replies.pop(0) if len(server.replies) > 1 else server.replies[0]
        if reply.is_hanging:
            server.stop_event.wait()
            return
        self.send_response(reply.status_code if self.path == "/v1/chat/completions" else 404)
        self.send_header("Content-Type", "application/json")
        self.send_header("Retry-After-Ms", "1")
        self.end_headers()
        self.wfile.write(reply.body.encode())

    def log_message(self, *_arguments):
        pass
