"""Turns an uploaded photo into an upright, bounded JPEG with no metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from netgallon.core.errors import InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 52_000_000
MAX_STORED_SIZE = (2000, 2000)
JPEG_QUALITY = 80


@dataclass(frozen=True)
class NormalizedImage:
    jpeg: bytes
    width: int
    height: int


def normalize_image(stream: IO[bytes]) -> NormalizedImage:
    try:
        with Image.open(stream, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError(f"size={source.size} exceeds {MAX_PIXEL_COUNT=}")
            source.thumbnail(MAX_STORED_SIZE)
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        reason = "That photo is too large. Use one of 50 megapixels or less."
        raise InvalidFieldError(str(error), field="file", reason=reason) from error
    except (OSError, ValueError, SyntaxError) as error:
        reason = "We couldn't read that photo. Use a JPEG, PNG or WebP image."
        raise InvalidFieldError(
            f"file is unreadable: {error}", field="file", reason=reason
        ) from error
    # Only pixels are copied to the new image, so the position and other metadata are left behind.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return NormalizedImage(output.getvalue(), image.width, image.height)
