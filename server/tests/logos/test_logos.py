from io import BytesIO

import pytest
from PIL import ExifTags, Image

from app.logos.images import MAX_UPLOAD_BYTES
from tests.support.client import get_error, parse_success


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


PNG = encode_image(Image.linear_gradient("L"))


def build_rotated_photo():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Noor"})
    return encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif)


def send_logo(client, branch_id, content=PNG):
    return client.request("PUT", f"/branches/{branch_id}/logo", files={"file": ("logo", content)})


def upload_logo(client, branch_id, content=PNG):
    return parse_success(send_logo(client, branch_id, content))["logoUrl"]


def download_logo(client, logo_url):
    response = client.request("GET", logo_url)
    assert response.headers["content-type"] == "image/png"
    return Image.open(BytesIO(response.content))


def test_cashier_downloads_logo_at_branch_logo_url(owner_client, cashier_client, branch_id):
    upload_logo(owner_client, branch_id)

    logo_url = cashier_client.get("/members/me")["branches"][0]["logoUrl"]

    assert download_logo(cashier_client, logo_url).format == "PNG"


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_large_picture_is_scaled_to_fit_paper(owner_client, branch_id, image_format):
    content = encode_image(Image.new("RGB", (2000, 500), "navy"), image_format)

    logo = download_logo(owner_client, upload_logo(owner_client, branch_id, content))

    assert logo.size == (320, 80)


def test_transparency_becomes_white(owner_client, branch_id):
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)))

    logo = download_logo(owner_client, upload_logo(owner_client, branch_id, content))

    assert logo.getpixel((0, 0)) == (255, 255, 255)


def test_photo_is_turned_upright(owner_client, branch_id):
    logo = download_logo(owner_client, upload_logo(owner_client, branch_id, build_rotated_photo()))

    assert logo.size == (20, 40)


def test_photo_loses_metadata(owner_client, branch_id):
    logo = download_logo(owner_client, upload_logo(owner_client, branch_id, build_rotated_photo()))

    assert dict(logo.getexif()) == {}


def test_file_at_size_limit_is_accepted(owner_client, branch_id):
    response = send_logo(owner_client, branch_id, PNG.ljust(MAX_UPLOAD_BYTES, b"\0"))

    assert response.status_code == 200


def test_file_above_size_limit_gets_json_error(owner_client, branch_id):
    response = send_logo(owner_client, branch_id, PNG.ljust(MAX_UPLOAD_BYTES + 1, b"\0"))

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", PNG[: len(PNG) // 2], encode_image(Image.new("L", (8, 8)), "TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_invalid_file_is_refused_and_keeps_logo(owner_client, branch_id, content):
    logo_url = upload_logo(owner_client, branch_id)

    response = send_logo(owner_client, branch_id, content)

    assert get_error(response) == (422, "invalid_image")
    assert owner_client.request("GET", logo_url).status_code == 200


def test_small_file_with_too_many_pixels_is_refused(owner_client, branch_id):
    response = send_logo(owner_client, branch_id, encode_image(Image.new("1", (5000, 5000))))

    assert get_error(response) == (422, "too_many_pixels")


def test_new_upload_replaces_previous_logo(owner_client, branch_id):
    previous_url = upload_logo(owner_client, branch_id)

    current_url = upload_logo(owner_client, branch_id)

    assert owner_client.request("GET", current_url).status_code == 200
    assert get_error(owner_client.request("GET", previous_url)) == (404, "not_found")


def test_removal_affects_only_its_branch(owner_client, branch_id, other_branch_id):
    removed_url = upload_logo(owner_client, branch_id)
    other_url = upload_logo(owner_client, other_branch_id)

    branch = owner_client.delete(f"/branches/{branch_id}/logo")

    assert branch["logoUrl"] is None
    assert owner_client.request("GET", removed_url).status_code == 404
    assert owner_client.request("GET", other_url).status_code == 200


def test_manager_cannot_upload_logo(manager_client, branch_id):
    assert get_error(send_logo(manager_client, branch_id)) == (403, "not_allowed")


def test_other_business_cannot_download_logo(owner_client, other_business_client, branch_id):
    logo_url = upload_logo(owner_client, branch_id)

    assert get_error(other_business_client.request("GET", logo_url)) == (404, "not_found")


def test_other_business_cannot_upload_logo(other_business_client, branch_id):
    assert get_error(send_logo(other_business_client, branch_id)) == (404, "not_found")
