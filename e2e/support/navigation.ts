/** Opens an address inside the running app, as the browser's Forward button does. */
export function openInApp(page, path) {
  return page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${path}`);
}

/** Returns a wait for the moment when the page has been answered, and has asked nothing more. */
export function watchRequests(page) {
  const open = new Set();
  let asked = 0;
  page.on('request', (request) => (asked = open.add(request) && asked + 1));
  for (const end of ['requestfinished', 'requestfailed'])
    page.on(end, (request) => open.delete(request));
  return async () => {
    for (let before = -1; before !== asked || open.size > 0;) {
      before = asked;
      await page.evaluate(
        () => new Promise((done) => requestIdleCallback(done, { timeout: 60 })),
      );
    }
  };
}
