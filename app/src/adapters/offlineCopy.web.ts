/** Private windows and some in-app browsers have no service workers. */
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

function scriptsOf(page: Document): string[] {
  return Array.from(page.scripts, ({ src }) => src);
}

/** A release takes the last one's on-demand scripts off the server. */
async function reloadIfOutdated(): Promise<void> {
  const answer = await fetch('/app');
  const latest = new DOMParser().parseFromString(await answer.text(), 'text/html');
  const running = scriptsOf(document);
  if (!answer.ok || scriptsOf(latest).every((script) => running.includes(script))) return;
  // The old worker would answer with the old page. The new page registers its own.
  await (await workers?.getRegistration())?.unregister();
  location.reload();
}

/** Lets the page open with no signal, and moves it on to a new release when it has to. */
export function keepOfflineCopy(): void {
  // Either can fail for want of signal, and is tried again at its next chance.
  const attempt = (work?: Promise<unknown>): void => void work?.catch(() => undefined);
  window.addEventListener('load', () => attempt(workers?.register('/service-worker.js')));
  window.addEventListener(
    'error',
    ({ target }) => target instanceof HTMLScriptElement && attempt(reloadIfOutdated()),
    { capture: true },
  );
}
