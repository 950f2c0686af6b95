from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dev.samples.images import encode_image
from dev.samples.pdfs import build_text_pdf
from tests.assertions import assert_error


@pytest.fixture
def create_photo_preview(client, context, process_file):
    context.settings.tesseract_command = "missing-tesseract"

    async def create_photo_preview(content):
        file = await process_file("photo", content)
        return Image.open(BytesIO((await client.get(f"/files/{file['id']}/preview")).content))

    return create_photo_preview


async def test_preview_serves_range(client, process_file):
    file = await process_file("a.pdf", build_text_pdf(["Text"]))

    response = await client.get(f"/files/{file['id']}/preview", headers={"Range": "bytes=0-4"})

    assert (response.status_code, response.content) == (206, b"%PDF-")


async def test_thumbnail_is_small_jpeg(client, process_file):
    file = await process_file("a.pdf", build_text_pdf(["Text"]))

    image = Image.open(BytesIO((await client.get(f"/files/{file['id']}/thumbnail")).content))

    assert (image.format, image.height) == ("JPEG", 512)


async def test_unprocessed_file_has_pending_preview(client):
    file = await client.upload_file("a.pdf", build_text_pdf(["Text"]))

    assert_error(await client.get(f"/files/{file['id']}/preview"), 409, "preview_pending")


async def test_unsupported_file_has_no_preview(client):
    file = await client.upload_file("a.html", b"<script></script>")

    assert_error(await client.get(f"/files/{file['id']}/preview"), 422, "preview_unavailable")


@pytest.mark.parametrize(
    ("method", "action"), [("GET", "preview"), ("GET", "thumbnail"), ("POST", "reprocess")]
)
async def test_file_of_other_user_is_not_found(other_client, process_file, method, action):
    file = await process_file("a.pdf", build_text_pdf(["Text"]))

    response = await other_client.request(method, f"/files/{file['id']}/{action}")

    assert_error(response, 404, "not_found")


@pytest.mark.parametrize(
    ("image_format", "orientation", "expected_size"),
    [("JPEG", 0, (400, 200)), ("JPEG", 6, (200, 400)), ("HEIF", 6, (200, 400))],
)
async def test_photo_preview_is_upright(
    create_photo_preview, image_format, orientation, expected_size
):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(Image.new("RGB", (400, 200)), image_format, exif=exif.tobytes())

    assert (await create_photo_preview(content)).size == expected_size


async def test_photo_preview_has_no_exif_data(create_photo_preview):
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Phone"

    preview = await create_photo_preview(encode_image(Image.new("RGB", (40, 20)), exif=exif))

    assert dict(preview.getexif()) == {}


async def test_transparent_pixels_become_white(create_photo_preview):
    preview = await create_photo_preview(encode_image(Image.new("RGBA", (40, 20)), "PNG"))

    assert preview.getpixel((0, 0)) == (255, 255, 255)
