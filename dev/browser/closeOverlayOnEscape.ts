const BACKDROP_SELECTOR = '[aria-label="Close sheet"], [aria-label="Close dialog"]';

/** Presses the backdrop of the topmost sheet or dialog, which is the only one not `aria-hidden`. */
export function closeOverlayOnEscape(event: KeyboardEvent): void {
  if (event.key === 'Escape' && !event.repeat) {
    Array.from(document.querySelectorAll<HTMLElement>(BACKDROP_SELECTOR))
      .find((backdrop) => backdrop.closest('[aria-hidden="true"]') === null)
      ?.click();
  }
}
