/** Resolves after pending touches and renders have had their turn on the JavaScript thread. */
export function yieldToUi() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
