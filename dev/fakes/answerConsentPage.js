/** Does what a browser does after a button of the fake consent page, and returns the URL that then opens the app. */
export async function answerConsentPage(authorizationUrl, { decision = 'allow', businessId }) {
  const consentResponse = await fetch(authorizationUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams({ decision, businessId })),
    redirect: 'manual',
  });
  const callbackResponse = await fetch(consentResponse.headers.get('Location'), { redirect: 'manual' });
  return callbackResponse.headers.get('Location');
}
