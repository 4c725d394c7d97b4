// These functions run in the page through `page.evaluate`, so they cannot refer to imports or to each other.

/** Returns the visible text, the elements outside the viewport's width and the controls under 44 × 44 points. */
export function measureLayout() {
  const visibleElements = [...document.body.querySelectorAll<HTMLElement>('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], svg'),
  );
  const getLabel = (element: HTMLElement) => (element.ariaLabel ?? element.innerText).slice(0, 60);
  const isOverflowing = (element: HTMLElement) => {
    const { left, right, width } = element.getBoundingClientRect();
    return width > 0 && (left < -1 || right > innerWidth + 1);
  };
  const isUndersizedControl = (element: HTMLElement) =>
    element.matches('button, input, [role=tab], [role=radio], [role=switch], [role=checkbox]') &&
    Math.min(element.offsetWidth, element.offsetHeight) < 44;
  const attributeTexts = visibleElements.flatMap((element) => [
    element.ariaLabel,
    element.getAttribute('placeholder'),
  ]);
  return {
    text: [document.body.innerText, ...attributeTexts].join(' '),
    overflowingElements: visibleElements.filter(isOverflowing).map(getLabel),
    undersizedControls: visibleElements.filter(isUndersizedControl).map(getLabel),
  };
}

/** Resolves after four consecutive animation frames in which no element moved. */
export async function waitForStableLayout() {
  let previousLayout = '';
  let stableFrameCount = 0;
  while (stableFrameCount < 4) {
    await new Promise(requestAnimationFrame);
    const boxes = [...document.querySelectorAll('div')].map((element) => element.getBoundingClientRect());
    const layout = boxes.map(({ x, y }) => `${x},${y}`).join();
    stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
    previousLayout = layout;
  }
}
