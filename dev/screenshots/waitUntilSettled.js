const QUIET_PERIOD_MS = 200;
// A call timer or a recording never stops changing.
const TIMEOUT_MS = 2000;

// This function runs in the page.
function observeMutations({ quietPeriodMs, timeoutMs }) {
  return new Promise((resolve) => {
    const startTime = performance.now();
    let lastMutationTime = startTime;
    const observer = new MutationObserver(() => {
      lastMutationTime = performance.now();
    });

    function checkFrame(frameTime) {
      if (frameTime - lastMutationTime < quietPeriodMs && frameTime - startTime < timeoutMs) {
        requestAnimationFrame(checkFrame);
      } else {
        observer.disconnect();
        resolve(true);
      }
    }
    observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    requestAnimationFrame(checkFrame);
  });
}

/** Resolves when the page has stopped rendering. */
export async function waitUntilSettled(page) {
  // Unlike evaluate, waitForFunction runs again after a navigation.
  await page.waitForFunction(observeMutations, { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: TIMEOUT_MS });
}
