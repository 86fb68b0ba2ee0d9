import pytest

from hookline.audit_exports import steps
from tests.support.factories import create_company_fixture


class FakeJobQueue:
    def __init__(self, app):
        self.app = app
        self.jobs = []

    def enqueue_job(self, job, *arguments, expires_at):
        self.jobs.append((job, *arguments))

    def run_job(self, job, *arguments):
        with self.app.app_context():
            job(*arguments)

    def run_next_job(self):
        self.run_job(*self.jobs.pop(0))

    def run_all_jobs(self):
        while self.jobs:
            self.run_next_job()


@pytest.fixture
def company(app, frozen_time):
    return create_company_fixture(app, time_zone="America/Phoenix")


@pytest.fixture
def job_queue(app, monkeypatch):
    """Holds an export's jobs until the test runs them. They render no real PDF."""
    queue = FakeJobQueue(app)
    monkeypatch.setattr(steps, "enqueue_job", queue.enqueue_job)
    monkeypatch.setattr(steps, "render_case_file", lambda source: b"%PDF")
    return queue


@pytest.fixture
def list_export_files(app):
    directory = app.extensions["settings"].media_directory / "audit_exports"
    return lambda export_id: [path.name for path in directory.glob(f"{export_id}/*")]
