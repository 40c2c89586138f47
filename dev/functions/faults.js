/** The server's stand-ins whose fault the developer panel sets, by their names in `createDevDependencies`. */
export const SERVER_STAND_INS = ['aiProvider', 'mediaRepository', 'mailer'];
export const FAULTS = ['none', 'fail', 'delay', 'timeout'];

// `timeout` outlasts the app's timeout for an ordinary call or a small upload.
const DELAYS_MS = { delay: 8000, timeout: 60000 };

/** Wraps each method of `standIn`, so that it first waits, fails or does both, as the result of `getFault()` says. */
export function injectFaults(standIn, getFault) {
  async function callWithFault(method, parameters) {
    const fault = await getFault();
    if (fault in DELAYS_MS) await new Promise((resolve) => setTimeout(resolve, DELAYS_MS[fault]));
    if (fault === 'fail' || fault === 'timeout') throw new Error('The developer panel has set this stand-in to fail.');
    return method(...parameters);
  }
  return Object.fromEntries(
    Object.entries(standIn).map(([name, method]) => [name, (...parameters) => callWithFault(method, parameters)]),
  );
}
