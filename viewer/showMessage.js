import { cloneTemplate, setIcon, showScreen } from './dom';

const INCOMPLETE_LINK_MESSAGE = {
  iconName: 'unlink',
  title: 'This link is incomplete',
  advice:
    'Part of it is missing or was changed. Ask the owner to resend it, or scan their QR code.',
};

const MESSAGES_BY_CODE = {
  pass_inactive: {
    iconName: 'lock',
    title: 'This pass is no longer active',
    advice: 'It has ended or the owner has revoked it. Ask the owner for a new pass.',
  },
  incomplete_link: INCOMPLETE_LINK_MESSAGE,
  decryption_failed: INCOMPLETE_LINK_MESSAGE,
  offline: {
    iconName: 'offline',
    title: 'No connection',
    advice: 'Opening this pass needs internet. Check your data or Wi-Fi, then try again.',
    isRetryable: true,
  },
  server_error: {
    iconName: 'warning',
    title: 'This pass can’t be opened right now',
    advice: 'Something went wrong on our side. Try again in a moment.',
    isRetryable: true,
  },
  unsupported_format: {
    iconName: 'warning',
    title: 'This pass can’t be opened here yet',
    advice: 'It was made with a newer version of Criss. Let the owner know.',
  },
  insecure_context: {
    iconName: 'lock',
    title: 'This link isn’t secure',
    advice: 'A pass only opens from a link that starts with https. Ask the owner to resend it.',
  },
};

/** Replaces the screen with the message for the error `code`. */
export function showMessage(code, onRetry) {
  const { iconName, isRetryable, ...texts } =
    MESSAGES_BY_CODE[code] ?? MESSAGES_BY_CODE.server_error;
  const element = cloneTemplate('message', texts);
  setIcon(element, iconName);

  const retryButton = element.querySelector('button');
  if (isRetryable) retryButton.addEventListener('click', onRetry);
  else retryButton.remove();

  showScreen(element);
}
