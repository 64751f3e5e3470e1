export const MAX_BODY_LENGTH = 4000;
export const MAX_VISITOR_NAME_LENGTH = 80;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
