/** Splits `elements` into consecutive arrays of at most `chunkSize`. */
export function splitIntoChunks(elements, chunkSize) {
  return Array.from({ length: Math.ceil(elements.length / chunkSize) }, (_, index) =>
    elements.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
