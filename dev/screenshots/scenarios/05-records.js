import { getDocument } from '../../../functions/src/database/documents.js';
import { getUserRef, getWorkspaceRef } from '../../../functions/src/database/references.js';
import { runOperationInProcess } from '../../seed/inProcessCalls.js';
import { matchWhole } from '../labelPatterns.js';

export async function captureLargeCompany({ t, backend, signIn, pressControl, saveScreenshot }) {
  const { workspaceId } = backend.demoData;
  const admin = await getDocument(getUserRef(getWorkspaceRef(backend.services.firestore, workspaceId), 'deniz'));
  for (const [index, name] of ['Yasemin Koç', 'Yusuf Polat', 'Zafer Güneş'].entries()) {
    const contact = {
      contactId: `employee-${index}`,
      name,
      emails: [`employee${index}@marmara.example`],
      companyId: 'marmara',
    };
    await runOperationInProcess(backend.services, { ...admin, workspaceId }, 'createContact', contact);
  }
  await signIn('deniz');
  await pressControl(t('contacts.title'), 'tab');
  await pressControl('Elif Şahin');
  await pressControl('Marmara Tekstil');
  await pressControl(t('companies.allContacts'));
  await saveScreenshot('company-contacts');
}

export async function captureContacts({ t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('contacts.title'), 'tab');
  await saveScreenshot('contacts');
  await pressControl('Elif Şahin');
  await waitForText('Prefers calls after 16:00');
  await saveScreenshot('contact');
  await pressControl('Marmara Tekstil');
  await waitForText('Catalogue request');
  await saveScreenshot('company');
  await pressControl(t('common.moreOptions'));
  await pressControl(t('companies.delete'));
  await saveScreenshot('company-delete');
  await pressControl(t('common.cancel'));
  await pressControl(t('common.edit'));
  await saveScreenshot('company-form');
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));

  await pressControl('Send the spring catalogue');
  await pressControl(t('contactNotes.edit'));
  await saveScreenshot('contact-note');
  await pressControl(t('common.back'));
  await pressControl(t('common.edit'));
  await pressControl(t('contacts.addPhone'));
  await fillField(`${t('contacts.phone')} 2`, '0542 111 22 44');
  await fillField(t('contacts.email'), 'elif@');
  await pressControl(t('common.save'));
  await saveScreenshot('contact-form');
  await pressControl(t('pickers.country'));
  await saveScreenshot('contact-country');
}

export async function captureTickets({ t, signIn, pressControl, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('tickets.title'), 'tab');
  await waitForText('Late delivery');
  await saveScreenshot('tickets');
  await pressControl(t('tickets.status'));
  await saveScreenshot('tickets-status-filter');
  await pressControl(t('pickers.done'));
  await pressControl(t('tickets.new'));
  await saveScreenshot('ticket-form');
  await pressControl(t('common.back'));
  await pressControl('Late delivery');
  await waitForText('The warehouse is waiting');
  await saveScreenshot('ticket');
  await pressControl(t('tickets.assignee'));
  await saveScreenshot('ticket-assignee');
}

export async function captureSearch({ t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(matchWhole(t('search.title')));
  await saveScreenshot('search-start');
  await fillField(t('search.field'), 'sahin');
  await waitForText('We need 200 towels');
  await saveScreenshot('search');
  await fillField(t('search.field'), 'zeppelin');
  await waitForText(t('search.noResultsTitle'));
  await saveScreenshot('search-no-results');
}
