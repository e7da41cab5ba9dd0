"""Input limits. The app reads the text limits from the OpenAPI file."""

MEGABYTE = 1024 * 1024

MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 4000
MAX_TEMPLATE_ITEMS = 500
MAX_PHOTOS_PER_ITEM = 10
MAX_LABOUR_MINUTES = 60_000
MAX_TICKET_SUBJECT_LENGTH = 120
MAX_FLOORS_SERVED = 300
MIN_INTERVAL_DAYS = 7
MAX_INTERVAL_DAYS = 365
# A bulk request holds the firm's write lock until its last job is done.
MAX_BULK_JOBS = 50
MAX_IMAGE_BYTES = 15 * MEGABYTE
MAX_IMAGE_PIXELS = 50_000_000
# The largest upload plus its multipart framing.
MAX_REQUEST_BYTES = MAX_IMAGE_BYTES + MEGABYTE
