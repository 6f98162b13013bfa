const messagesByCode = {
  invalid_request: 'Use at least 10 characters.',
  password_too_long: 'That password is too long. Use up to 72 plain letters, or fewer with accents or emoji.',
  password_too_common: 'That password is easy to guess. Try a few unrelated words.',
  link_expired: 'This link no longer works. Ask for a new one.',
  email_in_use:
    'This email already belongs to another institution on Rostra. Close that account in the app (Profile, then Privacy) and open this link again, or ask to be invited with another email.',
};
const fallbackMessage = 'The password wasn’t saved. Check your connection and try again.';

const passwordInput = document.getElementById('password');
const revealButton = document.getElementById('reveal');
const submitButton = document.getElementById('submit');

function showError(message) {
  document.getElementById('error').textContent = message;
  passwordInput.setAttribute('aria-invalid', String(message !== ''));
}

function showSuccess() {
  document.getElementById('entry').hidden = true;
  document.getElementById('success').hidden = false;
  document.querySelector('#success h1').focus();
}

async function submitPassword() {
  const token = new URLSearchParams(location.search).get('token');
  const response = await fetch('auth/set-password', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token, password: passwordInput.value }),
  });
  if (response.ok) {
    showSuccess();
    return;
  }
  const problem = await response.json();
  showError(messagesByCode[problem.code] ?? fallbackMessage);
}

passwordInput.addEventListener('input', () => showError(''));

revealButton.addEventListener('click', () => {
  const isHidden = passwordInput.type === 'password';
  passwordInput.type = isHidden ? 'text' : 'password';
  revealButton.textContent = isHidden ? 'Hide' : 'Show';
});

document.querySelector('form').addEventListener('submit', async (event) => {
  event.preventDefault();
  submitButton.disabled = true;
  await submitPassword().catch(() => showError(fallbackMessage));
  submitButton.disabled = false;
});
