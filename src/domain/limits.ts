// The server enforces the same limits. Text lengths are in code points.

export const MAX_TEXT_LENGTH = 2000;
/** Length of a name, label or caption. */
export const MAX_LABEL_LENGTH = 200;
export const MAX_UNIT_LENGTH = 20;

export const MAX_FIELD_COUNT = 200;
export const MAX_FORMULA_OPERAND_COUNT = 20;
export const MAX_FORMULA_DECIMALS = 6;

/** Magnitude of a number value. Below it, a double holds three decimals exactly. */
export const MAX_NUMBER = 1e12;
export const MAX_KM = 100_000;

export const DEFAULT_MAX_PHOTO_COUNT = 20;
export const MAX_RECORD_PHOTO_COUNT = 200;

export const MAX_CATALOG_ITEM_COUNT = 10_000;
export const MAX_CATALOG_CODE_LENGTH = 64;
export const MAX_CATALOG_TEXT_BYTES = 2 * 1024 * 1024;

export const MAX_ALIGNMENT_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_DELIVERABLE_RECORD_COUNT = 2000;
export const MAX_CATALOG_FILTER_COUNT = 20;
