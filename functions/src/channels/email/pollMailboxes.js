import { BYTES_PER_MEGABYTE } from '@dostika/domain/attachments';
import { encodeFields } from '@dostika/domain/documentCodec';
import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { commitWithRetry, upsertIfUnchanged } from '../../database/commitWithRetry.js';
import { decodeSnapshot } from '../../database/documents.js';
import { createLookupId, getChannelRef, getWorkspaceRef } from '../../database/references.js';
import { setChannelStatus } from '../setChannelStatus.js';
import { getMailAccount } from './mailSecrets.js';
import { storeEmail } from './storeEmail.js';

// The lease outlasts the function's timeout, and the time budget ends well before it.
const LEASE_MS = 150000;
const TIME_BUDGET_MS = 50000;
const MAILBOX_CONCURRENCY = 8;
const MAX_MAIL_BYTES = 40 * BYTES_PER_MEGABYTE;
const CLOCK_TOLERANCE_MS = 60000;
// Servers lock an account after repeated failed logins.
const REFUSAL_BACKOFF_MS = 15 * 60 * 1000;
const MAX_OUTAGE_MS = 30 * 60 * 1000;
// An IMAP search compares whole days, in the server's time zone.
const SEARCH_MARGIN_MS = 24 * 60 * 60 * 1000;

// Returns the cursor, or null while another poll holds the lease or a refused login waits.
function acquireLease({ firestore, getNow }, cursorRef, channel) {
  return commitWithRetry(firestore, async (batch) => {
    const snapshot = await cursorRef.get();
    const cursor = decodeSnapshot(snapshot) ?? {};
    const isBackingOff = channel.status === 'error' && cursor.refusedAt + REFUSAL_BACKOFF_MS > getNow();
    if (cursor.leaseExpiresAt > getNow() || isBackingOff) {
      return null;
    }
    upsertIfUnchanged(batch, snapshot, encodeFields({ leaseExpiresAt: getNow() + LEASE_MS }));
    return cursor;
  });
}

async function findLastUidBefore(inbox, time) {
  const mails = await inbox.listMails({ since: new Date(time - SEARCH_MARGIN_MS) });
  return mails.reduce((firstUid, { uid }) => Math.min(firstUid, uid), inbox.uidNext) - 1;
}

async function importNewMails(context, inbox, { account, channel, cursor, updateCursor, deadline }) {
  const startedAt = context.getNow();
  // A UID is valid for one login and UIDVALIDITY. Otherwise the poll resumes by date, and known mail is deduplicated.
  const uidScope = createLookupId(account.imapHost, account.username, inbox.uidValidity);
  let lastUid =
    cursor.uidScope === uidScope
      ? cursor.lastUid
      : await findLastUidBefore(inbox, cursor.synchronizedAt ?? channel.connectedAt);
  // The range always includes the newest mail, even an old one.
  const mails = (await inbox.listMails({ uid: `${lastUid + 1}:*` })).filter(({ uid }) => uid > lastUid);

  for (const { uid, size, receivedAt } of mails.sort((first, second) => first.uid - second.uid)) {
    const bytes = receivedAt >= channel.connectedAt - CLOCK_TOLERANCE_MS && (await inbox.readMail(uid, MAX_MAIL_BYTES));
    if (bytes) {
      await storeEmail(context, channel, { bytes, receivedAt, isTruncated: size > MAX_MAIL_BYTES });
    }
    lastUid = uid;
    await updateCursor({ uidScope, lastUid });
    if (context.getNow() > deadline) {
      return;
    }
  }
  await updateCursor({ uidScope, lastUid, synchronizedAt: startedAt });
}

// Returns null for an error that the next poll can resolve without an admin.
function getChannelErrorReason(error, outageMs) {
  if (error.outcome === 'rejected') {
    return error.reason;
  }
  if (outageMs <= MAX_OUTAGE_MS) {
    return null;
  }
  return error.outcome === 'retryable' ? 'mail-unreachable' : 'unknown';
}

/**
 * Imports the mail that arrived after the channel was created. The cursor advances only past stored mail.
 * Returns false when the poll was skipped.
 */
export async function pollMailbox(context, deadline = context.getNow() + TIME_BUDGET_MS) {
  const { workspaceRef, channelId, gateways, getNow } = context;
  const channelSnapshot = await getChannelRef(workspaceRef, channelId).get();
  if (!channelSnapshot.exists || channelSnapshot.get('status') === 'disconnected') {
    return false;
  }
  const channel = { ...decodeSnapshot(channelSnapshot), connectedAt: channelSnapshot.createTime.toMillis() };
  const cursorRef = workspaceRef.collection('mailboxCursors').doc(channelId);
  const updateCursor = (fields) => cursorRef.update(encodeFields(fields));
  const cursor = await acquireLease(context, cursorRef, channel);
  if (!cursor) {
    return false;
  }

  let inbox;
  let failingSinceAt = null;
  try {
    const account = await getMailAccount(context, channelId);
    inbox = await gateways.mail.openInbox(account);
    await importNewMails(context, inbox, { account, channel, cursor, updateCursor, deadline });
    if (cursor.refusedAt) {
      await setChannelStatus(workspaceRef, channelId, { status: 'connected', errorReason: null });
      await updateCursor({ refusedAt: null });
    }
  } catch (error) {
    const wasReconnected = channel.status === 'connected' && cursor.refusedAt >= cursor.failingSinceAt;
    failingSinceAt = wasReconnected ? getNow() : (cursor.failingSinceAt ?? getNow());
    const errorReason = getChannelErrorReason(error, getNow() - failingSinceAt);
    if (!errorReason) {
      throw error;
    }
    context.logger.warn(`The poll of channel ${channelId} failed with reason ${errorReason}: ${error.message}`);
    await setChannelStatus(workspaceRef, channelId, { status: 'error', errorReason });
    await updateCursor({ refusedAt: getNow() });
  } finally {
    await inbox?.closeInbox();
    await updateCursor({ leaseExpiresAt: null, failingSinceAt });
  }
  return true;
}

export async function pollMailboxes(services) {
  const { firestore, getNow } = services;
  const deadline = getNow() + TIME_BUDGET_MS;
  const accounts = await firestore
    .collection('channelAccounts')
    .orderBy(FieldPath.documentId())
    .startAt('email_')
    .endAt('email_\uF8FF')
    .get();

  function pollAccount(account) {
    const workspaceRef = getWorkspaceRef(firestore, account.get('workspaceId'));
    return pollMailbox({ ...services, workspaceRef, channelId: account.get('channelId') }, deadline);
  }
  await pMap(accounts.docs, pollAccount, { concurrency: MAILBOX_CONCURRENCY, stopOnError: false });
}
