import * as z from 'zod/mini';

/** Validates a text with one entry a line against `listSchema`, and reports the first problem at the text field. */
export function createLinesSchema(listSchema, separator = '\n') {
  function parseLines(text, context) {
    const { data, error } = listSchema.safeParse(text.split(separator).filter((line) => line.trim() !== ''));
    if (error) {
      context.issues.push({ code: 'custom', message: error.issues[0].message, input: text });
    }
    return data;
  }
  return z.pipe(z.string(), z.transform(parseLines));
}
