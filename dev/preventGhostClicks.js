/**
 * On a phone, a gesture consumes its touch. A browser follows the touch with emulated mouse events and a click, which
 * would land on whatever the gesture has just opened, such as a dialog's backdrop.
 */
export function preventGhostClicks() {
  document.addEventListener('pointerdown', ({ target, pointerType }) => {
    // Gesture Handler sets touch-action inline on each view that it is attached to.
    const isGestureControl = Boolean(target.closest('[tabindex]')?.style.touchAction);
    if (pointerType !== 'touch' || !isGestureControl) return;
    // On the target, because a control that the gesture unmounts no longer bubbles events.
    target.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), { once: true });
  });
}
