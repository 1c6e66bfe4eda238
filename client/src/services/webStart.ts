/** Only the web has a page from the server to replace, and a service worker. */
export async function finishWebStart(): Promise<void> {}
