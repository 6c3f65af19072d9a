/** Seven days side by side cannot be 48 px wide on a screen of 320 px. */
const MIN_TARGET_SIZE = { width: 44, height: 48 };

/** Runs in the page. Returns a description of each clipped text, and of each small or unlabelled control. */
function collectFaults(app, minTargetSize) {
  const TOLERANCE = 1.5;
  const faults = [];
  // Content of a pannable map is meant to extend past its viewport.
  const isChecked = (element) =>
    element.checkVisibility() &&
    !element.closest('[aria-hidden="true"], [data-testid="map-viewport"]');

  const walker = document.createTreeWalker(app, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (!textContent.trim() || !isChecked(parentElement)) continue;
    const box = parentElement.getBoundingClientRect();
    let isOverflowing = parentElement.scrollWidth > parentElement.clientWidth + TOLERANCE;
    for (
      let ancestor = parentElement;
      ancestor !== app.parentElement;
      ancestor = ancestor.parentElement
    ) {
      const { overflowX, backgroundColor } = getComputedStyle(ancestor);
      const { left, right } = ancestor.getBoundingClientRect();
      const hasVisibleEdge = overflowX !== "visible" || backgroundColor !== "rgba(0, 0, 0, 0)";
      if (hasVisibleEdge && (box.left < left - TOLERANCE || box.right > right + TOLERANCE))
        isOverflowing = true;
    }
    if (isOverflowing) faults.push(`Text overflows: ${textContent}`);
  }

  const controlSelector = 'button, input, textarea, [tabindex="0"], [role="slider"]';
  for (const control of [...app.querySelectorAll(controlSelector)].filter(isChecked)) {
    const label = control.getAttribute("aria-label") ?? control.textContent;
    if (!label.trim()) faults.push(`Control has no label: ${control.outerHTML.slice(0, 120)}`);
    if (control.tagName === "DIV" && !control.role) faults.push(`Control has no role: ${label}`);
    // A drag across the chart selects its bars, so together they are one target.
    const target = control.closest('[data-testid="chart-bars"]') ?? control;
    const { width, height } = target.getBoundingClientRect();
    if (Math.round(width) < minTargetSize.width || height < minTargetSize.height - TOLERANCE)
      faults.push(`Control is too small: ${label}`);
  }
  return faults;
}

export function findLayoutFaults(page) {
  return page.getByTestId("app").evaluate(collectFaults, MIN_TARGET_SIZE);
}
