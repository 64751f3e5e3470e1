const REFRESH_INTERVAL_MS = 1000;

const environment = await (await fetch('/api/environment')).json();
const loginTable = document.querySelector('#logins');

async function renderLogins() {
  const logins = await (await fetch('/api/logins')).json();
  logins.forEach(({ description, email, password, totpCode }, rowIndex) => {
    const row = loginTable.rows[rowIndex] ?? loginTable.insertRow();
    [description, email, password, totpCode ?? '–'].forEach((text, cellIndex) => {
      const cell = row.cells[cellIndex] ?? row.insertCell();
      // Replacing unchanged text would clear the selection.
      if (cell.textContent !== text) {
        cell.textContent = text;
      }
    });
  });
}

function readFormFields(form) {
  const filledElements = [...form.elements].filter(({ name, value }) => name && value);
  const channel = environment.channels.find(({ type }) => type === form.dataset.channelType);
  return {
    externalAccountId: channel?.externalAccountId,
    ...Object.fromEntries(
      filledElements.map(({ name, value, dataset }) => [name, 'json' in dataset ? JSON.parse(value) : value]),
    ),
  };
}

async function submitForm(event) {
  event.preventDefault();
  const form = event.target;
  const output = form.querySelector('output');
  output.value = 'Sending…';
  const response = await fetch(form.action, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(readFormFields(form)),
  });
  output.value = response.ok ? 'Done.' : `Status ${response.status}: ${await response.text()}`;
}

document.addEventListener('submit', submitForm);
await renderLogins();
setInterval(renderLogins, REFRESH_INTERVAL_MS);
