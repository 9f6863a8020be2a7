from app.core.errors import ApiError


class BarcodeTakenError(ApiError):
    status_code = 409
    code = "barcode_taken"


class ProductArchivedError(ApiError):
    status_code = 409
    code = "product_archived"


class FractionalPieceError(ApiError):
    status_code = 422
    code = "fractional_piece"
