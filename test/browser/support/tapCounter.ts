/** Counts the page's pointer presses from now on. Returns a function that reads the count. */
export async function startCountingTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}
