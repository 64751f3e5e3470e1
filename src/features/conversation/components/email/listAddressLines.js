/** Returns a labelled line for each header that has a value. A value is an address or a list of them. */
export function listAddressLines(t, { from, to, cc }) {
  return [
    [t('email.from'), from],
    [t('email.to'), to],
    [t('email.cc'), cc],
  ]
    .filter(([, addresses]) => addresses?.length > 0)
    .map(([label, addresses]) => t('common.labelledValue', { label, value: [addresses].flat().join(', ') }));
}
