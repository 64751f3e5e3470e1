/** Translates the `reason` of a RequestError or a failed message. A reason from a newer server reads as unknown. */
export function translateError(t, { reason, details }) {
  return t([`errors.${reason}`, 'errors.unknown'], { replace: details });
}
