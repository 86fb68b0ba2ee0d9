"""nginx with the files of deploy/, on a loopback port with its own certificate."""

import getpass
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from tests.support.certificates import create_certificate
from tests.support.openapi import SERVER_DIRECTORY
from tests.support.processes import (
    find_free_port,
    is_port_open,
    run_process,
    wait_until,
)

TEMPORARY_PATH_KINDS = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"]


@dataclass(frozen=True)
class Proxy:
    url: str
    directory: Path

    def create_session(self):
        session = requests.Session()
        session.trust_env = False
        session.verify = str(self.directory / "fullchain.pem")
        return session


def read_example_file(name, replacements):
    text = (SERVER_DIRECTORY / "deploy" / name).read_text()
    for original, replacement in replacements.items():
        assert original in text, f"{name} no longer contains {original}"
        text = text.replace(original, replacement)
    return text


@contextmanager
def run_nginx(directory, upstream_url):
    port = find_free_port()
    create_certificate(directory)
    upstream_address = upstream_url.removeprefix("http://")
    site = read_example_file(
        "nginx-site.conf",
        {
            "listen 443": f"listen 127.0.0.1:{port}",
            "127.0.0.1:8000": upstream_address,
            "/etc/hookline": str(directory),
            "/var/log/nginx": str(directory),
        },
    )
    temporary_paths = "".join(
        f"{kind}_temp_path {directory / kind};" for kind in TEMPORARY_PATH_KINDS
    )
    config = read_example_file(
        "nginx.conf",
        {
            "user www-data;": f"daemon off; user {getpass.getuser()};",
            "worker_processes auto": "worker_processes 1",
            "/run/nginx.pid": "nginx.pid",
            "/var/log/nginx/error.log": "stderr",
            "/var/log/nginx": str(directory),
            "include /etc/nginx/mime.types;": temporary_paths,
            "include /etc/nginx/conf.d/*.conf;": site,
            "/etc/nginx": str(directory),
        },
    )
    config_path = directory / "nginx.conf"
    config_path.write_text(config)
    command = ["nginx", "-p", directory, "-c", config_path]
    with run_process(command, directory / "stderr.log"):
        wait_until(lambda: is_port_open(port))
        yield Proxy(f"https://127.0.0.1:{port}", directory)
