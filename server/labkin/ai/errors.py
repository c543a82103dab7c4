from labkin.errors import ApiError


class ModelNotConfiguredError(ApiError):
    """Not a 5xx, because retrying cannot succeed."""

    status_code = 409
    code = "model_not_configured"


class ModelError(ApiError):
    """A model call that produced no usable output."""


class ModelUnavailableError(ModelError):
    status_code = 503
    code = "model_unavailable"


class InvalidModelOutputError(ModelError):
    status_code = 502
    code = "invalid_model_output"


class ModelRefusedError(ModelError):
    status_code = 422
    code = "model_refused"


class ModelDailyCapError(ModelError):
    status_code = 429
    code = "model_daily_cap_reached"
