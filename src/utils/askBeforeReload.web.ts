/** Has the browser ask before the page is reloaded or closed, until the returned function is called. */
export function askBeforeReload() {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
