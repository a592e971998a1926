/** The equivalent of `Promise.withResolvers`, which Node 20 lacks. */
export function createDeferred() {
  let resolve, reject;
  const promise = new Promise((...settleFunctions) => ([resolve, reject] = settleFunctions));
  return { promise, resolve, reject };
}
