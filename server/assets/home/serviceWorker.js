// Stores only the offline page and its styles. No customer's data is kept on the device.
const cacheName = self.registration.scope;
const offlineUrl = new URL('offline', self.registration.scope).href;
const assetUrls = [
  '/static/page.css',
  '/static/tokens.css',
  '/static/controls.css',
  '/static/home/home.css',
  '/static/fonts/Inter-Regular.ttf',
  '/static/fonts/Manrope-Bold.ttf',
  '/static/fonts/Manrope-ExtraBold.ttf',
];

async function storeOfflinePage() {
  const cache = await caches.open(cacheName);
  await cache.addAll([offlineUrl, ...assetUrls]);
}

async function fetchWithFallback(request, fallbackUrl) {
  try {
    return await fetch(request);
  } catch {
    return (await caches.match(fallbackUrl, { cacheName, ignoreVary: true })) ?? Response.error();
  }
}

self.addEventListener('install', event => event.waitUntil(storeOfflinePage()));
self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.method === 'GET') {
    const fallbackUrl = request.mode === 'navigate' ? offlineUrl : request.url;
    event.respondWith(fetchWithFallback(request, fallbackUrl));
  }
});
