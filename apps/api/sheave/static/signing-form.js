import { createSignaturePad } from './signature-pad.js';

const REQUEST_TIMEOUT_MS = 30_000;
const UNUSABLE_LINK_STATUS = 410;
const CONNECTION_MESSAGE =
  'That did not go through. Check your connection and try again. What you entered is still here.';

const approveForm = document.getElementById('approve-form');
const declineForm = document.getElementById('decline-form');
const openDeclineButton = document.getElementById('open-decline');
const nameInput = document.getElementById('signer-name');
const reasonInput = document.getElementById('reason');
const canvas = document.getElementById('signature');
const signaturePad = createSignaturePad(canvas, () => setError(canvas, ''));

function setError(element, message) {
  element.setAttribute('aria-invalid', String(message !== ''));
  document.getElementById(`${element.id}-error`).textContent = message;
}

function rejectField(field, message) {
  setError(field, message);
  field.focus();
}

function setBusy(form, isBusy) {
  form.setAttribute('aria-busy', String(isBusy));
  for (const button of form.querySelectorAll('button'))
    button.disabled = isBusy;
}

function setDeclining(isDeclining) {
  approveForm.hidden = isDeclining;
  declineForm.hidden = !isDeclining;
  (isDeclining ? reasonInput : openDeclineButton).focus();
}

/** Posts without leaving the page, so that a failure keeps the text and the drawing. */
async function submitForm(form, exportImage) {
  setError(form, '');
  setBusy(form, true);
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const body = new FormData(form);
    if (exportImage) body.append('image', await exportImage(), 'signature.png');
    const response = await fetch(form.action, {
      method: 'POST',
      body,
      signal: controller.signal,
    });
    if (response.redirected) return location.replace(response.url);
    if (response.status === UNUSABLE_LINK_STATUS) return location.reload();
    const error = await response.json();
    setError(form, error.message ?? CONNECTION_MESSAGE);
  } catch {
    setError(form, CONNECTION_MESSAGE);
  } finally {
    clearTimeout(timeoutId);
  }
  setBusy(form, false);
}

approveForm.addEventListener('submit', (event) => {
  event.preventDefault();
  if (nameInput.value.trim() === '') {
    rejectField(nameInput, 'Enter your name.');
  } else if (signaturePad.isBlank()) {
    rejectField(canvas, 'Draw a signature in the box.');
  } else {
    submitForm(approveForm, signaturePad.exportPng);
  }
});

declineForm.addEventListener('submit', (event) => {
  event.preventDefault();
  if (reasonInput.value.trim() === '') {
    rejectField(reasonInput, 'Say why you are declining.');
  } else {
    submitForm(declineForm);
  }
});

for (const input of [nameInput, reasonInput]) {
  input.addEventListener('input', () => setError(input, ''));
}
openDeclineButton.addEventListener('click', () => setDeclining(true));
document
  .getElementById('close-decline')
  .addEventListener('click', () => setDeclining(false));
document
  .getElementById('clear-signature')
  .addEventListener('click', signaturePad.clearDrawing);
