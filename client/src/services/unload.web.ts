/** Has the browser ask before the page is reloaded or closed. Returns the way to stop. */
export function askBeforeUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}
