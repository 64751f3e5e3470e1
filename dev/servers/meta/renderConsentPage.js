import { CONSENT_BUSINESS_IDS, FAKE_REGISTRATION_PIN, getFakeBusiness } from './fakeBusinesses.js';

/** The form posts to the dialog's own URL, so the page repeats nothing from the request. */
export function renderConsentPage() {
  const options = CONSENT_BUSINESS_IDS.map((id) => `<option value="${id}">${getFakeBusiness(id).name}</option>`);
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fake Meta consent</title>
  <style>
    form { display: grid; gap: 12px; max-width: 360px; margin: 32px auto; font: 16px/1.4 system-ui; }
    button, select { min-height: 44px; font: inherit; }
  </style>
  <form method="post">
    <h1>Allow Dostika to manage your messages?</h1>
    <p>This is the fake Meta server. The PIN of an unregistered number is ${FAKE_REGISTRATION_PIN}.</p>
    <label for="business">Business</label>
    <select id="business" name="businessId">${options.join('')}</select>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
    <button name="decision" value="expire">Return an expired code</button>
  </form>
</html>`;
}
