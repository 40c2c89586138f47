/** The server's stand-ins whose fault the developer panel sets, by their names in `createDevDependencies`. */
export const SERVER_STAND_INS = ['aiProvider', 'mediaRepository', 'mailer'];
export const FAULTS = ['none', 'fail', 'delay'];

const DELAY_MS = 8000;

/** Wraps each method of `standIn`, so that it first fails or waits as the result of `getFault()` says. */
export function injectFaults(standIn, getFault) {
  async function callWithFault(method, parameters) {
    const fault = await getFault();
    if (fault === 'fail') throw new Error('The developer panel has set this stand-in to fail.');
    if (fault === 'delay') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    return method(...parameters);
  }
  return Object.fromEntries(
    Object.entries(standIn).map(([name, method]) => [name, (...parameters) => callWithFault(method, parameters)]),
  );
}
