/**
 * Passes each call of the function `name` to `intercept(callServer, options)`, whose result the app receives. Returns the
 * list that collects the data of those calls.
 */
export function interceptCalls(services, name, intercept = (callServer) => callServer()) {
  const { call } = services.functions;
  const requests = [];
  services.functions.call = (calledName, data, options) => {
    const callServer = () => call(calledName, data, options);
    if (calledName !== name) return callServer();
    requests.push(data);
    return intercept(callServer, options);
  };
  return requests;
}

/** Holds each call of the function `name` until the returned function is called. */
export function holdCalls(services, name) {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  interceptCalls(services, name, (callServer) => released.then(callServer));
  return release;
}

/** Rejects the next call of the function `name` with `error`. Returns the data of every call, as `interceptCalls` does. */
export function failNextCall(services, name, error) {
  const requests = interceptCalls(services, name, (callServer) =>
    requests.length === 1 ? Promise.reject(error) : callServer(),
  );
  return requests;
}
