// limits.test.ts compares these with the server's OpenAPI file.
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;
export const MAX_LABOUR_MINUTES = 60_000;
export const MAX_TEMPLATE_ITEMS = 500;
export const MAX_TICKET_SUBJECT_LENGTH = 120;
export const MAX_BULK_JOBS = 50;
export const MAX_BULK_PLANS = 5000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const MAX_PHOTOS_PER_ITEM = 10;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
