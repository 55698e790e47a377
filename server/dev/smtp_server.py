"""A loopback SMTP server that records messages and can refuse or hang, for tests and benchmarks."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from enum import Enum, auto
from itertools import takewhile
from socketserver import StreamRequestHandler, ThreadingTCPServer
from typing import NamedTuple


class SmtpFault(Enum):
    REFUSE_CONNECTION = auto()
    HANG_BEFORE_GREETING = auto()
    REFUSE_DATA = auto()
    HANG_AFTER_DATA = auto()  # The message is delivered, but the client gets no reply.


class ReceivedMessage(NamedTuple):
    recipients: list[str]
    content: bytes


class SmtpHandler(StreamRequestHandler):
    server: "SmtpServer"

    def handle(self) -> None:
        with suppress(ConnectionError):  # The client can be killed at any point.
            if self.server.fault is SmtpFault.REFUSE_CONNECTION:
                self.send_reply("421 Not available")
            elif self.server.fault is SmtpFault.HANG_BEFORE_GREETING:
                self.rfile.read()
            else:
                self.send_reply("220 Ready")
                self.handle_commands()

    def handle_commands(self) -> None:
        recipients: list[str] = []
        for line in self.rfile:
            command = line[:4].upper()
            address = line.decode().partition("<")[2].partition(">")[0]
            if command == b"DATA":
                self.receive_message(recipients)
            elif command == b"RCPT" and address in self.server.refused_recipients:
                self.send_reply("550 No such user")
            else:
                if command == b"RCPT":
                    recipients.append(address)
                self.send_reply("221 Bye" if command == b"QUIT" else "250 OK")

    def receive_message(self, recipients: list[str]) -> None:
        fault = self.server.fault
        self.send_reply("354 Send the data")
        content = b"".join(takewhile(lambda line: line != b".\r\n", self.rfile))
        if fault is SmtpFault.REFUSE_DATA:
            self.send_reply("451 Try again later")
            return
        self.server.messages.append(ReceivedMessage(recipients, content))
        if fault is SmtpFault.HANG_AFTER_DATA:
            self.rfile.read()
        else:
            self.send_reply("250 OK")

    def send_reply(self, reply: str) -> None:
        self.wfile.write(f"{reply}\r\n".encode())


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.fault: SmtpFault | None = None
        self.refused_recipients: set[str] = set()
        self.messages: list[ReceivedMessage] = []

    def count_messages(self, recipient: str) -> int:
        return sum(recipient in message.recipients for message in self.messages)


@contextmanager
def run_smtp_server() -> Iterator[SmtpServer]:
    with SmtpServer() as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
