// After the page has loaded, so that saving a copy does not slow the first visit down.
addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
