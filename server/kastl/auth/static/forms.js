for (const button of document.querySelectorAll('[data-reveal]')) {
  button.addEventListener('click', () => {
    const input = document.getElementById(button.dataset.reveal);
    const isMasked = input.type === 'password';
    input.type = isMasked ? 'text' : 'password';
    button.setAttribute('aria-pressed', isMasked);
  });
}

for (const button of document.querySelectorAll('[data-copy]')) {
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.textContent = button.dataset.copiedLabel;
  });
}

// A double click would use a single-use code twice and show the second, failed response.
const RESUBMIT_DELAY_MS = 3000;

document.addEventListener('submit', (event) => {
  const form = event.target;
  if (event.defaultPrevented || form.hasAttribute('aria-busy')) {
    event.preventDefault();
    return;
  }
  form.setAttribute('aria-busy', true);
  setTimeout(() => form.removeAttribute('aria-busy'), RESUBMIT_DELAY_MS);
});
