"""A loopback proxy that can hang as a suspended server does."""

import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

BUFFER_BYTES = 65536


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with (
            socket.create_connection(self.server.upstream_address) as upstream,
            suppress(ConnectionError),
        ):
            destinations = {self.request: upstream, upstream: self.request}
            while True:
                [source, *_], _, _ = select.select(list(destinations), [], [])
                self.server.forwarding_event.wait()
                data = source.recv(BUFFER_BYTES)
                if not data:
                    return
                destinations[source].sendall(data)


class TcpProxy(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, upstream_address):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.port = self.server_address[1]
        self.upstream_address = upstream_address
        self.forwarding_event = Event()
        self.forwarding_event.set()

    @contextmanager
    def suspend_forwarding(self):
        """Connections stay open, and new ones are accepted."""
        self.forwarding_event.clear()
        try:
            yield
        finally:
            self.forwarding_event.set()


@contextmanager
def run_tcp_proxy(upstream_host, upstream_port):
    with TcpProxy((upstream_host, upstream_port)) as proxy:
        Thread(target=proxy.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
