"""Production settings of the web process. Run `gunicorn` in this directory, behind a proxy that terminates TLS."""

import gc
import os
from typing import Any

wsgi_app = "config.wsgi"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))

# Threads keep a worker responsive while it waits for a recipe page or OCR. Each holds one PostgreSQL connection.
worker_class = "gthread"
threads = 4

# Longer than the 60-second idle timeout of common proxies, so the proxy closes an idle connection first.
keepalive = 75
preload_app = True
control_socket_disable = True  # Instances on one machine would share its default path.


def when_ready(server: Any) -> None:
    """Import every view before forking, so that workers share that memory and the garbage collector skips it."""
    from django.urls import reverse

    reverse("sign_up")
    gc.freeze()
