import threading

import pytest

from tests.ai.fake_model_server import FakeModelServer


@pytest.fixture
def model_server():
    with FakeModelServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.stop_event.set()
        server.shutdown()


@pytest.fixture
def settings(settings, model_server):
    settings.model_base_url = model_server.base_url
    settings.model_name = "test-model"
    return settings


@pytest.fixture
def without_model(settings):
    settings.model_base_url = settings.model_name = None
