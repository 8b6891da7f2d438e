const ACTIVATION_KEYS = ['Enter', ' '];

// Gesture Handler sets touch-action inline on each view that it is attached to.
const isGestureControl = (target) => Boolean(target.closest('[tabindex]')?.style.touchAction);

/**
 * On a phone, a gesture consumes its input. A browser follows a touch or a key with a click, which would repeat the
 * press or land on whatever the gesture has just opened, such as a dialog's backdrop.
 */
export function preventDuplicateClicks() {
  document.addEventListener('pointerdown', ({ target, pointerType }) => {
    if (pointerType !== 'touch' || !isGestureControl(target)) return;
    // On the target, because a control that the gesture unmounts no longer bubbles events.
    target.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), { once: true });
  });

  for (const type of ['keydown', 'keyup']) {
    document.addEventListener(type, (event) => {
      if (ACTIVATION_KEYS.includes(event.key) && isGestureControl(event.target)) event.preventDefault();
    });
  }
}
