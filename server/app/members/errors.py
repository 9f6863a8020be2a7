from app.core.errors import ApiError


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"


class LastOwnerError(ApiError):
    status_code = 409
    code = "last_owner"
