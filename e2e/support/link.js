const isWrite = (request) =>
  request.method() !== 'GET' && !/\/(files|preview|devices|notices)\b/.test(request.url());

/** A poor link. It loses the answer to the first write at `path`, and gives the list of the server's answers to them all. */
export async function loseFirstAnswer({ page, device }, path = '') {
  const answers = [];
  device.watch.expectFailure('net::ERR_CONNECTION_RESET');
  await page.route('**', async (route) => {
    if (!isWrite(route.request()) || !route.request().url().endsWith(path)) return route.fallback();
    const response = await route.fetch();
    answers.push(await response.json());
    return answers.length === 1 ? route.abort('connectionreset') : route.fulfill({ response });
  });
  return answers;
}

/** Holds up uploads, until the function that it gives is called with whether they arrive. */
export async function holdUploads({ page }) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/files?*', async (route) =>
    (await released) ? route.fallback() : route.abort('connectionreset'),
  );
  return release;
}

/** Holds up writes, until the function that it gives is called. */
export async function holdWrites({ page }) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**', async (route) => {
    if (isWrite(route.request())) await released;
    return route.fallback();
  });
  return release;
}

/** Two taps on one spot, as far apart as a slow double click. It gives how many of them reached the app. */
export async function doubleTap({ page }, control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.evaluate(() => {
    window.tapsReceived = 0;
    // The cover over a tapped spot is the one empty element that lies directly in the body.
    window.countTap ??= ({ target }) => (window.tapsReceived += Number(target.parentNode !== document.body));
    document.addEventListener('pointerdown', window.countTap, { capture: true });
  });
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await Promise.all([tap(), page.waitForTimeout(300)]);
  await tap();
  return page.evaluate(() => window.tapsReceived);
}
