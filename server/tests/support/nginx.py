"""nginx with deploy/nginx-site.conf, on a loopback port with its own certificate."""

import getpass
from dataclasses import dataclass
from pathlib import Path

import requests

from tests.support.certificates import create_certificate
from tests.support.openapi import SERVER_DIRECTORY
from tests.support.processes import find_free_port, is_port_open, wait_until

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


def start_nginx(deployment, directory, upstream_url=None):
    """Start nginx as a process of `deployment`, by default in front of its API."""
    port = find_free_port()
    create_certificate(directory)
    upstream_address = (upstream_url or deployment.api_url).removeprefix("http://")
    site = (SERVER_DIRECTORY / "deploy" / "nginx-site.conf").read_text()
    for original, replacement in {
        "listen 443": f"listen 127.0.0.1:{port}",
        "127.0.0.1:8000": upstream_address,
        "/etc/hookline": str(directory),
        "/var/log/nginx": str(directory),
    }.items():
        assert original in site, f"nginx-site.conf no longer contains {original}"
        site = site.replace(original, replacement)
    temporary_paths = "".join(
        f"{kind}_temp_path {directory / kind};" for kind in TEMPORARY_PATH_KINDS
    )
    config_path = directory / "nginx.conf"
    config_path.write_text(
        f"daemon off; user {getpass.getuser()}; pid nginx.pid; error_log stderr;\n"
        f"events {{}} http {{ {temporary_paths}\n{site} }}"
    )
    deployment.start_process("nginx", "-p", directory, "-c", config_path)
    wait_until(lambda: is_port_open(port))
    return Proxy(f"https://127.0.0.1:{port}", directory)
