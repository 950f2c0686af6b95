from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageDraw

from dev.samples.images import encode_image
from kastl.scans import service
from kastl.scans.router import MAX_PHOTO_SIZE_BYTES
from tests.assertions import assert_error

PAGE_CORNERS = [0.1, 0.1, 0.6, 0.1, 0.6, 0.7, 0.1, 0.7]
PAGE_QUERY = {"corners": ",".join(map(str, PAGE_CORNERS))}
PATHS = ["/scans/detect", "/scans/correct"]


def draw_photo():
    photo = Image.new("RGB", (600, 800), "saddlebrown")
    ImageDraw.Draw(photo).rectangle((60, 80, 360, 560), fill="white")
    return photo


def build_sideways_jpeg():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(draw_photo().rotate(90, expand=True), exif=exif)


def list_coordinates(response):
    return [corner[axis] for corner in response.json()["corners"] for axis in "xy"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
async def test_detection_returns_corners_clockwise_from_top_left(client, image_format):
    response = await client.post("/scans/detect", content=encode_image(draw_photo(), image_format))

    assert list_coordinates(response) == pytest.approx(PAGE_CORNERS, abs=0.01)


async def test_detection_applies_exif_orientation(client):
    response = await client.post("/scans/detect", content=build_sideways_jpeg())

    assert list_coordinates(response) == pytest.approx(PAGE_CORNERS, abs=0.01)


async def test_detection_without_page_returns_null(client):
    content = encode_image(Image.new("RGB", (600, 800), "gray"))

    assert (await client.post("/scans/detect", content=content)).json() == {"corners": None}


async def test_correction_returns_upright_cropped_jpeg(client):
    response = await client.post("/scans/correct", params=PAGE_QUERY, content=build_sideways_jpeg())

    page = Image.open(BytesIO(response.content))
    assert (page.format, page.size) == ("JPEG", (300, 480))


@pytest.mark.parametrize(
    "corners",
    [
        pytest.param("0,0,1,0,1,1", id="three corners"),
        pytest.param("0,0,2,0,1,1,0,1", id="outside"),
        pytest.param("0,0,nan,0,1,1,0,1", id="not a number"),
        pytest.param("0,0,1,1,1,0,0,1", id="self-intersecting"),
        pytest.param("0,0,0,1,1,1,1,0", id="counterclockwise"),
        pytest.param("0,0,0,0,0,0,0,0", id="empty"),
    ],
)
async def test_correction_rejects_invalid_corners(client, corners):
    response = await client.post(
        "/scans/correct", params={"corners": corners}, content=encode_image(draw_photo())
    )

    assert_error(response, 422, "invalid_request")


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize(("mode", "size"), [("L", (1, 1)), ("RGBA", (3000, 2)), ("P", (2, 3000))])
async def test_degenerate_image_is_processed(client, path, mode, size):
    content = encode_image(Image.new(mode, size), "PNG")

    assert (await client.post(path, params=PAGE_QUERY, content=content)).status_code == 200


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("length", [0, 2000])
async def test_truncated_photo_is_rejected(client, path, length):
    content = encode_image(draw_photo())[:length]

    assert_error(await client.post(path, params=PAGE_QUERY, content=content), 422, "invalid_image")


@pytest.mark.parametrize("path", PATHS)
async def test_photo_past_pixel_limit_is_rejected(client, path):
    content = encode_image(Image.new("1", (6000, 5000)), "PNG")

    assert_error(await client.post(path, params=PAGE_QUERY, content=content), 422, "invalid_image")


@pytest.mark.parametrize("path", PATHS)
async def test_body_past_size_limit_is_rejected(client, path):
    response = await client.post(path, params=PAGE_QUERY, content=bytes(MAX_PHOTO_SIZE_BYTES + 1))

    assert_error(response, 413, "request_too_large")


async def test_request_is_rejected_when_queue_is_full(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_QUEUE_LENGTH", 0)

    response = await client.post("/scans/detect", content=encode_image(draw_photo()))

    assert_error(response, 429, "rate_limited")


@pytest.mark.parametrize("path", PATHS)
async def test_photo_is_not_stored(client, tmp_path, path):
    response = await client.post(path, params=PAGE_QUERY, content=encode_image(draw_photo()))

    assert response.status_code == 200
    assert [entry for entry in tmp_path.rglob("*") if entry.is_file()] == []
