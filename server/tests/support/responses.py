def get_error(response):
    """Returns the status code and error code of a failed response."""
    return response.status_code, response.json()["code"]
