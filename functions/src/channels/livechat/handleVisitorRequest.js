import { getDocument } from '../../database/documents.js';
import { getChannelAccountRef, getChannelRef, getWorkspaceRef } from '../../database/references.js';
import { OperationError } from '../../operations/OperationError.js';
import { enforceRateLimit } from '../../security/rateLimits.js';
import { VISITOR_ROUTES } from './visitorRoutes.js';
import { authenticateVisitor } from './visitorTokens.js';

const PATH_PATTERN = /^\/([\w-]{1,128})\/(\w+)$/;
// A preflight reads and reveals nothing. The origin is checked on the request that follows it.
const PREFLIGHT_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Max-Age': '7200',
};

async function resolveChannel(services, externalAccountId, origin) {
  const account = await getDocument(getChannelAccountRef(services.firestore, 'livechat', externalAccountId));
  const workspaceRef = account && getWorkspaceRef(services.firestore, account.workspaceId);
  const channel = account && (await getDocument(getChannelRef(workspaceRef, account.channelId)));
  if (!channel || channel.status === 'disconnected' || !channel.allowedOrigins?.includes(origin)) {
    return null;
  }
  return { ...services, workspaceRef, channel, channelId: channel.id };
}

// Google's front end appends the address that it saw. The client chooses any earlier entry.
function getClientAddress(request) {
  return request.get('X-Forwarded-For')?.split(',').at(-1).trim() ?? request.socket.remoteAddress;
}

async function runRoute(context, routeName, request) {
  const { inputSchema, visitorRate, addressRate, hasFileBody, handleRequest } = VISITOR_ROUTES[routeName];
  const visitor = visitorRate && authenticateVisitor(context, request);
  const { data: input, error } = inputSchema.safeParse(hasFileBody ? request.query : request.body);
  if (error) {
    throw new OperationError('invalid-input', `Invalid ${error.issues[0].path.join('.')}: ${error.issues[0].message}`);
  }
  await Promise.all([
    visitorRate && enforceRateLimit(context, [routeName, visitor.id], visitorRate),
    addressRate && enforceRateLimit(context, [routeName, getClientAddress(request)], addressRate),
  ]);
  return handleRequest(input, { ...context, visitor, rawBody: request.rawBody });
}

/** Serves `POST /{externalAccountId}/{route}` to the channel's allowed origins. */
export async function handleVisitorRequest(services, request, response) {
  if (request.method === 'OPTIONS') {
    response.set(PREFLIGHT_HEADERS).sendStatus(204);
    return;
  }
  const [, externalAccountId, routeName] = PATH_PATTERN.exec(request.path) ?? [];
  if (request.method !== 'POST' || !Object.hasOwn(VISITOR_ROUTES, routeName)) {
    response.sendStatus(404);
    return;
  }
  const origin = request.get('Origin');
  const abortController = new AbortController();
  response.on('close', () => abortController.abort());

  try {
    const context = await resolveChannel(services, externalAccountId, origin);
    if (!context) {
      response.sendStatus(403);
      return;
    }
    response.set({ 'Access-Control-Allow-Origin': origin, 'Cache-Control': 'no-store' });
    response.json((await runRoute({ ...context, signal: abortController.signal }, routeName, request)) ?? {});
  } catch (error) {
    if (error instanceof OperationError) {
      response.status(error.httpErrorCode.status).json({ reason: error.details.reason, message: error.message });
    } else {
      services.logger.error(`Live chat request ${routeName} failed`, error);
      response.sendStatus(500);
    }
  }
}
