import which from 'which';

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    // The headless shell draws no browser window, and so takes far less time.
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = (...args: string[]) => ({
  executablePath: findChromium(),
  // No name resolves, so neither the app nor the browser can reach past this machine.
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ...args,
  ],
});
