// Every page works without this script.
void navigator.serviceWorker?.register(document.currentScript.dataset.serviceWorkerUrl);

const photoInput = document.querySelector('[data-max-count]');
photoInput?.addEventListener('change', () => {
  const maxCount = Number(photoInput.dataset.maxCount);
  const isTooMany = photoInput.files.length > maxCount;
  photoInput.setCustomValidity(isTooMany ? `Choose at most ${maxCount} photos.` : '');
  photoInput.reportValidity();
});

// Submitting while offline would replace the form, and lose what was typed.
const offlineNotice = document.querySelector('[data-offline-notice]');
offlineNotice?.closest('form').addEventListener('submit', event => {
  offlineNotice.hidden = navigator.onLine;
  if (navigator.onLine) {
    const button = event.target.querySelector('[data-pending-text]');
    button.textContent = button.dataset.pendingText;
  } else {
    event.preventDefault();
  }
});
