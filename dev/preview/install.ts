import type { Phone } from '../phone';

// Kept beside the app's keys, standing in for the store account and the no-backup file.
const KEY = 'preview/phone';

/** Carries the install id and the store account's purchase across page loads. */
export function rememberInstall(phone: Phone) {
  phone.setState(JSON.parse(localStorage.getItem(KEY) ?? '{}'));
  const remember = () => {
    const { installId, ownsUnlock } = phone.getState();
    localStorage.setItem(KEY, JSON.stringify({ installId, ownsUnlock }));
  };
  phone.onChangeOf('ownsUnlock')(remember);
  phone.onChangeOf('installId')(remember);
}

export function reinstall(phone: Phone, from: 'nothing' | 'backup') {
  if (from === 'nothing') localStorage.clear();
  phone.setState({ installId: crypto.randomUUID() });
  location.reload();
}
