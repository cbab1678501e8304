import AxeBuilder from '@axe-core/playwright';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .options({ resultTypes: ['violations'], runOnly: WCAG_TAGS })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
}

/** Lists texts that are truncated, or that cross the edge of the screen or of a clipping parent. */
export function listClippedTexts(page) {
  return page.evaluate(() => {
    function isClipped(element) {
      if (element.scrollWidth > element.clientWidth + 1) {
        return true;
      }
      const hidesOverflow = getComputedStyle(element).overflowY !== 'visible';
      if (hidesOverflow && element.scrollHeight > element.clientHeight + 2) {
        return true;
      }
      const box = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent !== null; parent = parent.parentElement) {
        const { overflowX } = getComputedStyle(parent);
        if (overflowX === 'auto' || overflowX === 'scroll') {
          return false;
        }
        const parentBox = parent.getBoundingClientRect();
        if (overflowX === 'hidden' && box.right > parentBox.right + 1) {
          return true;
        }
      }
      return box.right > innerWidth + 1;
    }

    // React Native for Web gives each outermost Text this attribute.
    return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter(isClipped)
      .map((element) => element.textContent);
  });
}

/** Approximates a phone's font scale setting, which a browser does not have. */
export function scaleFonts(page, scale) {
  return page.evaluate((factor) => {
    const sizes = [...document.querySelectorAll('[dir="auto"], input')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !style.fontFamily.includes('ionicons'))
      .map(({ element, style }) => ({
        element,
        fontSize: parseFloat(style.fontSize) * factor,
        lineHeight: parseFloat(style.lineHeight) * factor,
      }));
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `${fontSize}px`;
      element.style.lineHeight = `${lineHeight}px`;
    }
  }, scale);
}
