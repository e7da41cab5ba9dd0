from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.images import create_jpeg, encode_image
from tests.support.responses import get_error
from tests.support.visit_steps import get_job, post_photo, post_submission


def download_photo(client, photo_id, **params):
    return Image.open(BytesIO(client.get(f"/photos/{photo_id}", params=params).content))


def count_files(media_directory):
    return len(list(media_directory.rglob("*.jpg")))


@pytest.mark.parametrize(
    ("size", "expected_size"), [((4096, 3072), (2048, 1536)), ((640, 480), (640, 480))]
)
def test_photo_is_limited_to_2048_pixels_and_never_upscaled(
    technician_client, started_job, size, expected_size
):
    photo = post_photo(technician_client, started_job.id, create_jpeg(size)).json()

    assert download_photo(technician_client, photo["id"]).size == expected_size


def test_photo_has_thumbnail(technician_client, started_job):
    photo = post_photo(technician_client, started_job.id).json()

    assert download_photo(technician_client, photo["id"], size="thumbnail").size == (
        480,
        360,
    )


def test_photo_is_rotated_upright(technician_client, started_job):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = post_photo(technician_client, started_job.id, create_jpeg(exif=exif)).json()

    assert download_photo(technician_client, photo["id"]).size == (480, 640)


def test_photo_has_no_location_metadata(technician_client, started_job):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"

    photo = post_photo(technician_client, started_job.id, create_jpeg(exif=exif)).json()

    assert dict(download_photo(technician_client, photo["id"]).getexif()) == {}


def test_photo_sent_8_times_is_stored_once(
    technician_client, started_job, media_directory
):
    photo_id = str(uuid4())

    for _ in range(8):
        post_photo(technician_client, started_job.id, id=photo_id).raise_for_status()

    assert len(get_job(technician_client, started_job.id)["photos"]) == 1
    assert count_files(media_directory) == 2


def test_repeated_upload_succeeds_after_submission(technician_client, graded_job):
    photo_id = post_photo(technician_client, graded_job.id).json()["id"]
    post_submission(technician_client, graded_job.id)

    assert post_photo(technician_client, graded_job.id, id=photo_id).status_code == 201


def test_11th_photo_of_item_is_refused(technician_client, started_job):
    for _ in range(10):
        post_photo(technician_client, started_job.id).raise_for_status()

    response = post_photo(technician_client, started_job.id)

    assert get_error(response) == (422, "too_many_photos")


def test_refused_upload_leaves_no_files(
    technician_client, submitted_job, media_directory
):
    response = post_photo(technician_client, submitted_job.id)

    assert get_error(response) == (409, "job_locked")
    assert count_files(media_directory) == 0


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", create_jpeg()[:700]], ids=["empty", "svg", "truncated"]
)
def test_unreadable_image_is_refused(technician_client, started_job, content):
    response = post_photo(technician_client, started_job.id, content)

    assert get_error(response) == (422, "image_invalid")


def test_image_over_50_megapixels_is_refused(technician_client, started_job):
    content = encode_image(Image.new("1", (10_000, 5001)), "PNG")

    response = post_photo(technician_client, started_job.id, content)

    assert get_error(response) == (422, "image_too_large")


@pytest.mark.parametrize("byte_count", [15 * 1024 * 1024 + 1, 20 * 1024 * 1024])
def test_image_over_15_megabytes_is_refused_naming_limit(
    technician_client, started_job, byte_count
):
    response = post_photo(technician_client, started_job.id, bytes(byte_count))

    assert response.status_code == 413
    assert "15 MB" in response.json()["message"]


def test_download_returns_404_for_other_technician(
    factory, technician_client, started_job
):
    photo = post_photo(technician_client, started_job.id).json()

    assert factory.create_client().get(f"/photos/{photo['id']}").status_code == 404


def test_delete_removes_photo_from_job(technician_client, started_job):
    photo = post_photo(technician_client, started_job.id).json()

    technician_client.delete(f"/photos/{photo['id']}")

    assert get_job(technician_client, started_job.id)["photos"] == []


def test_delete_is_refused_after_submission(technician_client, graded_job):
    photo = post_photo(technician_client, graded_job.id).json()
    post_submission(technician_client, graded_job.id)

    response = technician_client.delete(f"/photos/{photo['id']}")

    assert get_error(response) == (409, "job_locked")


def test_late_duplicate_upload_does_not_restore_deleted_photo(
    technician_client, started_job
):
    photo_id = post_photo(technician_client, started_job.id).json()["id"]
    technician_client.delete(f"/photos/{photo_id}")

    post_photo(technician_client, started_job.id, id=photo_id)

    assert get_job(technician_client, started_job.id)["photos"] == []


def test_upload_that_arrives_after_its_deletion_is_not_stored(
    technician_client, started_job
):
    photo_id = str(uuid4())
    technician_client.delete(f"/photos/{photo_id}").raise_for_status()

    post_photo(technician_client, started_job.id, id=photo_id)

    assert get_job(technician_client, started_job.id)["photos"] == []
