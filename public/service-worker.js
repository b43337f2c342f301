// Keeps one whole build of the app, so that it opens offline. Nothing under /api is ever stored or answered.

const CACHE = 'holdline-app';
const PAGE = '/';
const PATIENCE_MS = 3000;

/** The scripts and fonts that a page or script names. Their names change with their content. */
const filesNamedIn = (text) =>
  text.match(/(?<=")\/(?:_expo\/static|assets)\/[^"]+\.(?:js|css|ttf)(?=")/g) ?? [];

async function saveBuild(page) {
  if (!page.ok || !page.headers.get('content-type')?.startsWith('text/html')) return;
  const files = new Set(filesNamedIn(await page.clone().text()));
  if (files.size === 0) return;

  const cache = await caches.open(CACHE);
  for (const file of files) {
    if (!(await cache.match(file))) await cache.add(file);
    if (!file.endsWith('.js')) continue;
    const script = await cache.match(file);
    for (const named of filesNamedIn(await script.text())) files.add(named);
  }

  // The page goes in last, so a download that breaks off leaves the previous build whole.
  await cache.put(PAGE, page);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname !== PAGE && !files.has(pathname)) await cache.delete(request);
  }
}

const saved = (path) => caches.match(path, { ignoreVary: true });

/** The server's page, or the saved one when the server is away, slow or failing. */
async function openPage(event) {
  const fresh = fetch(event.request);
  event.waitUntil(fresh.then((page) => saveBuild(page.clone())));

  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const page = await Promise.race([fresh.catch(() => undefined), tooSlow]);
  return page && page.status < 500 ? page : ((await saved(PAGE)) ?? fresh);
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(fetch(PAGE, { headers: { accept: 'text/html' } }).then(saveBuild));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin || /^\/api(\/|$)/.test(pathname)) return;
  event.respondWith(
    request.mode === 'navigate' ? openPage(event) : saved(pathname).then((file) => file ?? fetch(request)),
  );
});
