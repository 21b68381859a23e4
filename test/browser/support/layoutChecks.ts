/** Lists visible elements that overflow sideways, are cut off, are too small to tap, or show a message key. */
export function listLayoutProblems(page) {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 47.5;
    const CONTROL_SELECTOR =
      'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
    const UNTRANSLATED_TEXT = /^[a-z]\w+(\.\w+)+$|{{|\bNaN\b|\bundefined\b/;
    const elements = [...document.querySelectorAll('#root *:not(svg *)')].filter((element) =>
      element.checkVisibility(),
    );
    const horizontalScrollers = elements.filter((element) => getComputedStyle(element).overflowX === 'auto');

    return elements.flatMap((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const isText = element.childElementCount === 0 && element.textContent !== '';
      const isScrollable = horizontalScrollers.some(
        (scroller) => scroller !== element && scroller.contains(element),
      );
      const problems = [
        !isScrollable && (left < -1 || right > innerWidth + 1) && 'overflow',
        isText && element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1 && 'clipped text',
        isText && UNTRANSLATED_TEXT.test(element.textContent) && 'untranslated text',
        element.matches(CONTROL_SELECTOR) && Math.min(width, height) < MIN_TARGET_SIZE && 'small target',
      ];
      const description = element.ariaLabel ?? element.textContent.slice(0, 60);
      return problems.filter(Boolean).map((problem) => `${problem}: ${description}`);
    });
  });
}

/**
 * Approximates the system's 200% text size, which the web build does not follow. Like the app on a phone, it
 * leaves decorative text alone, and caps the tab bar at 125% and the screen's title at 140%.
 */
export function enlargeText(page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll(
      '#root [style*="font-size"]:not([aria-hidden=true], [aria-hidden=true] *)',
    )) {
      const scale = element.closest('[role=tablist]') ? 1.25 : element.matches('h1, h1 + *') ? 1.4 : 2;
      for (const property of ['fontSize', 'lineHeight'])
        element.style[property] = `${parseFloat(element.style[property]) * scale}px`;
    }
  });
}
