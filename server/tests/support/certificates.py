"""A self-signed TLS certificate for loopback servers."""

import subprocess

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 "
    "-subj /CN=hookline -addext subjectAltName=IP:127.0.0.1 "
    "-keyout privkey.pem -out fullchain.pem"
)


def create_certificate(directory):
    """Write fullchain.pem and privkey.pem for 127.0.0.1 to `directory`."""
    subprocess.run(
        CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True
    )
