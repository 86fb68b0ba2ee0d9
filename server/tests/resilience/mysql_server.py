"""A private MySQL 8 server that a test may kill."""

import getpass
import subprocess

from tests.support.processes import find_free_port, wait_until


class MysqlServer:
    def __init__(self, directory):
        port = find_free_port()
        self.url = f"mysql+pymysql://root@127.0.0.1:{port}/hookline"
        self._log_path = directory / "mysql.log"
        self._command = [
            "mysqld",
            "--no-defaults",
            f"--user={getpass.getuser()}",
            f"--datadir={directory / 'data'}",
            f"--socket={directory / 'mysql.sock'}",
            f"--log-error={self._log_path}",
            f"--port={port}",
            "--bind-address=127.0.0.1",
            "--mysqlx=OFF",
        ]
        subprocess.run([*self._command, "--initialize-insecure"], check=True)

    def start_process(self):
        self._log_path.write_text("")
        self._process = subprocess.Popen(self._command)
        wait_until(lambda: "ready for connections" in self._log_path.read_text())

    def stop_process(self, signal_number):
        self._process.send_signal(signal_number)
        self._process.wait()
