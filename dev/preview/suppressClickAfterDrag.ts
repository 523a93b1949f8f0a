const DRAG_THRESHOLD_PX = 12;

/** On a phone, a pan gesture cancels the press. A browser still fires `click` after a mouse drag. */
export function suppressClickAfterDrag() {
  let pointerDownX = 0;

  function recordPointerDown(event: PointerEvent) {
    pointerDownX = event.clientX;
  }

  function filterClick(event: MouseEvent) {
    // `detail` is the click count, which is 0 for a keyboard activation.
    const isPointerClick = event.detail > 0;
    const dragDistance = Math.abs(event.clientX - pointerDownX);
    if (isPointerClick && dragDistance > DRAG_THRESHOLD_PX) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordPointerDown, { capture: true });
  window.addEventListener('click', filterClick, { capture: true });
}
