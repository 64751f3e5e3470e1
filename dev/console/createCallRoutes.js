import express from 'express';

export function createCallRoutes(fakePbx) {
  const router = express.Router();

  router.get('/api/calls', (request, response) => response.json(fakePbx.listCalls()));

  router.post('/api/calls', async (request, response) => {
    const { extension, from = 'anonymous' } = request.body;
    if (typeof extension !== 'string' || typeof from !== 'string') {
      response.status(400).json({ error: 'extension and from must be strings' });
      return;
    }
    await fakePbx.ringExtension({ extension, from });
    response.json({});
  });

  router.post('/api/call-hangups', async (request, response) => {
    await fakePbx.hangUpCalls();
    response.json({});
  });

  return router;
}
