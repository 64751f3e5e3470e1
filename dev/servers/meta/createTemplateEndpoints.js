import { randomInt, randomUUID } from 'node:crypto';

import express from 'express';

import { findTemplateRefusal } from './findTemplateRefusal.js';
import { sendGraphError } from './graphResponses.js';

const MAX_PAGE_SIZE = 25;
const APPROVED_EDIT_INTERVAL_MS = 24 * 60 * 60 * 1000;

function findEditRefusal({ status, editedAt }, { category }) {
  if (!['APPROVED', 'REJECTED', 'PAUSED'].includes(status)) {
    return 'The status of this template does not allow an edit.';
  }
  if (status === 'APPROVED' && category) {
    return 'The category of an approved template cannot be changed.';
  }
  const isTooSoon = status === 'APPROVED' && editedAt > Date.now() - APPROVED_EDIT_INTERVAL_MS;
  return isTooSoon ? 'You can only edit an active template once in 24 hours.' : null;
}

function createStatusWebhook({ accountId, id, name, language, status, rejected_reason: reason }) {
  const value = {
    event: status,
    message_template_id: Number(id),
    message_template_name: name,
    message_template_language: language,
    reason,
  };
  const changes = [{ field: 'message_template_status_update', value }];
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: accountId, time: Math.floor(Date.now() / 1000), changes }],
  };
}

/** Template management and the Resumable Upload API. A template stays pending until `reviewTemplates` decides it. */
export function createTemplateEndpoints({ guards, deliverWebhook }) {
  const templatesById = new Map();
  const handles = new Set();
  const router = express.Router();

  function listTemplates(filters) {
    const isMatch = (template) => Object.entries(filters).every(([key, value]) => !value || template[key] === value);
    return [...templatesById.values()].filter(isMatch);
  }

  function addTemplate(accountId, definition) {
    const [earlierTemplate] = listTemplates({ accountId, name: definition.name, language: definition.language });
    const id = earlierTemplate?.id ?? String(randomInt(10 ** 13, 10 ** 14));
    templatesById.set(id, { status: 'APPROVED', rejected_reason: 'NONE', ...definition, id, accountId });
    return id;
  }

  router.post('/:version/:accountId/uploads', guards, ({ query }, response) => {
    response.json({ id: `upload:${query.file_length}?sig=${randomUUID()}` });
  });

  router.post(/^\/[^/]+\/upload:(\d+)$/, express.raw({ type: () => true, limit: '100mb' }), (request, response) => {
    const isComplete = request.get('file_offset') === '0' && request.body.length === Number(request.params[0]);
    if (!isComplete || !request.query.sig || !request.get('Authorization').startsWith('OAuth ')) {
      sendGraphError(response, { code: 100, message: 'The upload does not match its session.' });
      return;
    }
    const handle = `4::${randomUUID()}`;
    handles.add(handle);
    response.json({ h: handle });
  });

  router
    .route('/:version/:accountId/message_templates')
    .all(guards)
    .get((request, response) => {
      const { name, after = 0, limit = MAX_PAGE_SIZE } = request.query;
      const templates = listTemplates({ accountId: request.params.accountId, name });
      const endIndex = Number(after) + Math.min(Number(limit), MAX_PAGE_SIZE);
      const next =
        endIndex < templates.length ? `http://${request.get('Host')}${request.path}?after=${endIndex}` : undefined;
      response.json({
        data: templates.slice(Number(after), endIndex),
        paging: { cursors: { after: String(endIndex) }, next },
      });
    })
    .post(({ params: { accountId }, body }, response) => {
      const isDuplicate = listTemplates({ accountId, name: body.name, language: body.language }).length > 0;
      const message = isDuplicate ? 'Content in this language already exists.' : findTemplateRefusal(body, handles);
      if (message) {
        sendGraphError(response, { code: 100, message });
        return;
      }
      response.json({
        id: addTemplate(accountId, { ...body, status: 'PENDING' }),
        status: 'PENDING',
        category: body.category,
      });
    })
    .delete(({ params: { accountId }, query }, response) => {
      listTemplates({ accountId, name: query.name, id: query.hsm_id }).forEach(({ id }) => templatesById.delete(id));
      response.json({ success: true });
    });

  router.param('templateId', (request, response, next, id) => next(templatesById.has(id) ? undefined : 'route'));

  router.post('/:version/:templateId', guards, ({ params, body }, response) => {
    const template = templatesById.get(params.templateId);
    const message = findEditRefusal(template, body) ?? findTemplateRefusal(body, handles);
    if (message) {
      sendGraphError(response, { code: 100, message });
      return;
    }
    Object.assign(template, body, { status: 'PENDING', rejected_reason: 'NONE', editedAt: Date.now() });
    response.json({ success: true });
  });

  /** Decides the languages of the template `name`, or without a `name` every pending template. Returns their count. */
  async function reviewTemplates({ accountId, name, event, reason = 'NONE' }) {
    const templates = listTemplates({ accountId, name, status: !name && 'PENDING' });
    for (const template of templates) {
      await deliverWebhook(createStatusWebhook(Object.assign(template, { status: event, rejected_reason: reason })));
    }
    return templates.length;
  }

  return { router, addTemplate, listTemplates, reviewTemplates };
}
