import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

const ID_HEADER_PATTERN = /^(Message-ID|In-Reply-To|References):.*(\r?\n[ \t].*)*/gim;
const OWN_ID_PATTERN = /^Message-ID:\s*<([^>]*)/im;

// One prefix for the whole run keeps its threads together, and apart from those of an earlier run.
const RUN_ID = randomUUID();
const replayedIds = new Set();

function rewriteMessageIds(source) {
  const rewrittenSource = source.replace(ID_HEADER_PATTERN, (header) => header.replaceAll('<', `<${RUN_ID}.`));
  const [, ownId] = OWN_ID_PATTERN.exec(rewrittenSource.split(/\r?\n\r?\n/, 1)[0]) ?? [];
  if (!ownId) {
    // A mail without an id is deduplicated by its content.
    return rewrittenSource.replace(/^(?!From )/m, `X-Replay-Run: ${RUN_ID}\r\n`);
  }
  if (replayedIds.has(ownId)) {
    return rewrittenSource.replace(OWN_ID_PATTERN, `Message-ID: <${randomUUID()}.$1`);
  }
  replayedIds.add(ownId);
  return rewrittenSource;
}

/** Returns the dev console's HTTP status. The latin1 encoding preserves every byte of any charset. */
export async function replayEmailFile({ urls }, filePath) {
  const response = await fetch(`${urls.consoleUrl}/api/emails`, {
    method: 'POST',
    headers: { 'Content-Type': 'message/rfc822' },
    body: Buffer.from(rewriteMessageIds(readFileSync(filePath, 'latin1')), 'latin1'),
  });
  return response.status;
}
