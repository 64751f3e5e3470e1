export const FAKE_ACCESS_TOKEN = 'development-meta-access-token';

export function sendGraphError(response, { code, subcode, httpStatus = 400, message = `Error ${code}` }) {
  response
    .status(httpStatus)
    .json({ error: { message, type: 'OAuthException', code, error_subcode: subcode, fbtrace_id: 'fake' } });
}

export function requireAccessToken(request, response, next) {
  if (request.get('Authorization')?.startsWith(`Bearer ${FAKE_ACCESS_TOKEN}`)) {
    next();
  } else {
    sendGraphError(response, { code: 190, httpStatus: 401, message: 'Invalid OAuth access token' });
  }
}
