from app.core.errors import ApiError


class WorkbookTooLargeError(ApiError):
    status_code = 413
    code = "workbook_too_large"


class TooManyRowsError(ApiError):
    status_code = 422
    code = "too_many_rows"


class TooManyColumnsError(ApiError):
    status_code = 422
    code = "too_many_columns"


class UnreadableFileError(ApiError):
    status_code = 422
    code = "unreadable_file"


class InvalidCsvError(ApiError):
    """Carries `row`, the number of the row that could not be split into cells."""

    status_code = 422
    code = "invalid_csv"


class EmptyFileError(ApiError):
    status_code = 422
    code = "empty_file"
