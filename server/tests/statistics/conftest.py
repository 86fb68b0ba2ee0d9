import pytest

from tests.support.statistics import HistoryRecorder


@pytest.fixture
def history(app, time_machine):
    return HistoryRecorder(app, time_machine)
