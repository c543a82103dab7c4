from fastapi.testclient import TestClient

JSON_HEADERS = {"Content-Type": "application/json"}


def create_test_client(app, ip_address="127.0.0.1"):
    """Returns an in-process client whose requests have `ip_address` as their source."""
    return TestClient(app, client=(ip_address, 50000))
