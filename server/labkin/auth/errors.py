from labkin.errors import ApiError


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"


class AccountDeletedError(ApiError):
    status_code = 401
    code = "account_deleted"


class WrongCodeError(ApiError):
    status_code = 401
    code = "wrong_code"


class CodeExpiredError(ApiError):
    """The code timed out, was used, has no attempts left or was never requested. The user needs a new one."""

    status_code = 401
    code = "code_expired"
