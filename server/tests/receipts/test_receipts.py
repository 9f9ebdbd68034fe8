from base64 import b64decode
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.clients import create_client
from tests.support.factories import create_card, create_user
from tests.transactions.factories import create_decline, create_purchase


@pytest.fixture
def card(fleet, driver):
    return create_card(fleet, driver)


@pytest.fixture
def url(card):
    return f"/transactions/{create_purchase(card).id}/receipt"


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, url, content=None, file_name="receipt.jpg"):
    return client.put(url, data={"file": (BytesIO(content or encode_image()), file_name)})


def decode_photo(response):
    return b64decode(response.json["photo"]["dataUrl"].removeprefix("data:image/jpeg;base64,"))


def open_photo(response):
    return Image.open(BytesIO(decode_photo(response)))


def test_purchase_starts_with_no_photo(driver_client, url):
    assert driver_client.get(url).json == {"photo": None}


def test_manager_sees_the_drivers_photo(driver_client, manager_client, url):
    upload_photo(driver_client, url)

    assert open_photo(manager_client.get(url)).size == (40, 20)


def test_another_driver_cannot_see_the_photo(fleet, driver_client, url):
    upload_photo(driver_client, url)

    assert create_client(create_user(fleet)).get(url).status_code == 404


def test_manager_cannot_replace_the_drivers_photo(manager_client, url):
    assert upload_photo(manager_client, url).status_code == 403


def test_second_upload_replaces_the_first(driver_client, url):
    upload_photo(driver_client, url)
    upload_photo(driver_client, url, encode_image((30, 30)))

    assert open_photo(driver_client.get(url)).size == (30, 30)


def test_driver_removes_the_photo(driver_client, url):
    upload_photo(driver_client, url)

    driver_client.delete(url)

    assert driver_client.get(url).json == {"photo": None}


def test_declined_purchase_takes_no_photo(driver_client, card):
    url = f"/transactions/{create_decline(card).id}/receipt"

    assert upload_photo(driver_client, url).status_code == 409


def test_orientation_is_applied(driver_client, url):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = upload_photo(driver_client, url, encode_image(exif=exif))

    assert open_photo(response).size == (20, 40)


def test_metadata_is_removed(driver_client, url):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private datum"
    content = encode_image(exif=exif, comment="private comment", xmp=b"private xmp")
    assert content.count(b"private") == 3

    assert b"private" not in decode_photo(upload_photo(driver_client, url, content))


def test_large_photo_is_scaled_down(driver_client, url):
    response = upload_photo(driver_client, url, encode_image((3000, 4000)))

    assert open_photo(response).size == (1500, 2000)


def test_transparent_png_gets_a_white_background(driver_client, url):
    response = upload_photo(driver_client, url, encode_image(image_format="PNG", mode="RGBA"))

    assert open_photo(response).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [("../../my scan.png", "my_scan.jpg"), ("領収書", "receipt.jpg")],
)
def test_file_name_is_made_safe(driver_client, url, file_name, expected_name):
    response = upload_photo(driver_client, url, file_name=file_name)

    assert response.json["photo"]["fileName"] == expected_name


@pytest.mark.parametrize(
    "content",
    [b"<svg></svg>", encode_image(image_format="GIF"), encode_image((400, 400))[:700]],
    ids=["text", "unsupported format", "truncated"],
)
def test_unreadable_file_is_refused(driver_client, url, content):
    assert "couldn't read that photo" in upload_photo(driver_client, url, content).json["reason"]


def test_refused_upload_keeps_the_previous_photo(driver_client, url):
    upload_photo(driver_client, url)

    upload_photo(driver_client, url, b"not an image")

    assert open_photo(driver_client.get(url)).size == (40, 20)


def test_photo_over_the_pixel_limit_is_refused(driver_client, url):
    content = encode_image((8000, 7000), "PNG", mode="1")

    assert "50 megapixels" in upload_photo(driver_client, url, content).json["reason"]


def test_file_over_the_size_limit_is_refused(driver_client, url):
    assert upload_photo(driver_client, url, bytes(11 * 1024 * 1024)).status_code == 413


def test_request_with_no_file_is_refused(driver_client, url):
    assert driver_client.put(url).status_code == 422
