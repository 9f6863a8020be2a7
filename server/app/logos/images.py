"""Turns an uploaded image into a PNG that suits a receipt."""

from io import BytesIO
from typing import TYPE_CHECKING

from app.logos.errors import InvalidImageError, TooManyPixelsError

# The functions import Pillow themselves, so that a worker spends its memory only after an upload.
if TYPE_CHECKING:
    from PIL import Image

MAX_UPLOAD_BYTES = 2 * 1024 * 1024
# A few kilobytes of PNG can expand to gigabytes, so the size is checked before decoding.
MAX_PIXEL_COUNT = 16_000_000
ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP")
# In printer dots. 58 mm paper is 384 wide.
MAX_LOGO_SIZE = (320, 160)


def normalize_logo(content: bytes) -> bytes:
    """Return `content` upright, on white, within `MAX_LOGO_SIZE` and without its metadata."""
    from PIL import Image

    try:
        thumbnail = decode_thumbnail(content)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(f"file exceeds max_pixel_count={MAX_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(
            f"file is not a valid image in formats={ACCEPTED_FORMATS}"
        ) from error
    logo = Image.new("RGB", thumbnail.size, "white")
    logo.paste(thumbnail, mask=thumbnail)
    output = BytesIO()
    logo.save(output, "PNG", optimize=True)
    return output.getvalue()


def decode_thumbnail(content: bytes) -> "Image.Image":
    from PIL import Image, ImageOps

    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size={image.size}")
        thumbnail = ImageOps.exif_transpose(image).convert("RGBA")
    thumbnail.thumbnail(MAX_LOGO_SIZE)
    return thumbnail
