import { resolvePhoneEntry } from '@dostika/domain/contacts';

import { decodeRequiredSnapshot } from '../database/documents.js';
import { OperationError } from '../operations/OperationError.js';
import { getCompanyRef } from './companyWrites.js';

async function resolvePhones(workspaceRef, entries, storedPhones) {
  const isCountryMissing = entries.some(({ country }) => !country);
  const defaultCountry = isCountryMissing ? (await workspaceRef.get()).get('defaultCountry') : undefined;

  return entries.map((entry, index) => {
    const country = entry.country ?? defaultCountry;
    const phone = resolvePhoneEntry({ number: entry.number, country }, storedPhones);
    if (phone === null) {
      const field = `phones.${index}.number`;
      throw new OperationError('invalid-phone', `${field} is not a valid number for country ${country}`, { field });
    }
    return phone;
  });
}

async function getCompanyName(workspaceRef, companyId) {
  return companyId === null ? '' : decodeRequiredSnapshot(await getCompanyRef(workspaceRef, companyId).get()).name;
}

/** Converts the fields that an input has to their stored form. Rejects with `invalid-phone` or `not-found`. */
export async function resolveContactFields({ workspaceRef }, { name, phones, emails, tags, companyId }, storedPhones) {
  return {
    ...(name && { name }),
    ...(phones && { phones: [...new Set(await resolvePhones(workspaceRef, phones, storedPhones))] }),
    ...(emails && { emails: [...new Set(emails)] }),
    ...(tags && { tags: [...new Set(tags)] }),
    ...(companyId !== undefined && { companyId, companyName: await getCompanyName(workspaceRef, companyId) }),
  };
}
