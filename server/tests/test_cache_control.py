def test_response_forbids_caching(organizer):
    response = organizer.send_request("POST", "/sync", {"changes": [], "cursors": {}})

    assert response.headers["Cache-Control"] == "no-store"
