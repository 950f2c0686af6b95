// WebAuthn's own JSON methods are missing before iOS 18.4, so the binary fields are converted here.

// By the name of a DOMException or the code of an API error. `null` is a cancellation.
const MESSAGE_NAMES_BY_ERROR = {
  AbortError: null,
  NotAllowedError: null,
  ConstraintError: 'passkey_unsupported',
  NotSupportedError: 'passkey_unsupported',
  SecurityError: 'passkey_unsupported',
  InvalidStateError: 'passkey_exists',
  invalid_passkey: 'invalid_passkey',
};
const RESPONSE_FIELD_NAMES = [
  'attestationObject',
  'authenticatorData',
  'clientDataJSON',
  'signature',
  'userHandle',
];

function decodeBase64Url(text) {
  const binary = atob(text.replaceAll('-', '+').replaceAll('_', '/'));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

function encodeBase64Url(buffer) {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(buffer)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function serializeCredential({ id, type, response }) {
  const entries = RESPONSE_FIELD_NAMES.filter((name) => response[name]).map((name) => [
    name,
    encodeBase64Url(response[name]),
  ]);
  return { id, rawId: id, type, response: Object.fromEntries(entries) };
}

async function postJson(path, body = {}) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new DOMException(result.message, result.code);
  }
  return result;
}

async function createCredential(options) {
  const decodeId = (entity) => ({ ...entity, id: decodeBase64Url(entity.id) });
  const publicKey = {
    ...options,
    challenge: decodeBase64Url(options.challenge),
    user: decodeId(options.user),
    excludeCredentials: options.excludeCredentials.map(decodeId),
  };
  return serializeCredential(await navigator.credentials.create({ publicKey }));
}

async function getCredential() {
  const options = await postJson('/auth/passkey/options');
  const publicKey = { ...options, challenge: decodeBase64Url(options.challenge) };
  return serializeCredential(await navigator.credentials.get({ publicKey }));
}

function submitCredential(form, credential) {
  form.elements.credential.value = JSON.stringify(credential);
  form.submit();
  // A page restored from the history must not send the used credential with a password.
  form.elements.credential.value = '';
}

function showError(messageName) {
  for (const element of document.querySelectorAll('[data-passkey-error]')) {
    element.hidden = element.dataset.passkeyError !== messageName;
  }
}

async function runCeremony(button, ceremony) {
  if (!window.PublicKeyCredential) {
    showError('passkey_unsupported');
    return;
  }
  showError(null);
  button.disabled = true;
  try {
    await ceremony();
  } catch ({ name }) {
    showError(name in MESSAGE_NAMES_BY_ERROR ? MESSAGE_NAMES_BY_ERROR[name] : 'request_failed');
  } finally {
    button.disabled = false;
  }
}

async function authorizeApp(verifyFields) {
  const credential = await getCredential();
  const { redirectUrl } = await postJson('/auth/passkey/verify', { ...verifyFields, credential });
  // Android blocks a redirect to an app that no tap has caused, so the page also offers a link.
  document.querySelector('#passkey-result a').href = redirectUrl;
  document.querySelector('#passkey-result').hidden = false;
  document.querySelector('#passkey-prompt').hidden = true;
  window.location.assign(redirectUrl);
}

for (const button of document.querySelectorAll('[data-use-passkey]')) {
  button.addEventListener('click', () =>
    runCeremony(button, async () => submitCredential(button.form, await getCredential())),
  );
}

for (const { form, dataset } of document.querySelectorAll('[data-creation-options]')) {
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    runCeremony(event.submitter, async () =>
      submitCredential(form, await createCredential(JSON.parse(dataset.creationOptions))),
    );
  });
}

for (const button of document.querySelectorAll('[data-verify-fields]')) {
  button.addEventListener('click', () =>
    runCeremony(button, () => authorizeApp(JSON.parse(button.dataset.verifyFields))),
  );
  button.click();
}
