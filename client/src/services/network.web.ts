export function watchNetwork(report: (online: boolean) => void): () => void {
  const update = (): void => report(navigator.onLine);
  const events = ["online", "offline"];
  events.forEach((event) => window.addEventListener(event, update));
  update();
  return () => events.forEach((event) => window.removeEventListener(event, update));
}
