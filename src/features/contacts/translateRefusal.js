/** Explains why a row of a file is not imported. */
export function translateRefusal(t, { reason, value }) {
  return t(`contactImport.refusals.${reason}`, { value });
}
