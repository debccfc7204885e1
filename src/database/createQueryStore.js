// Holds the result of one query and keeps it current while its screen is showing.

/**
 * load() reads the whole result. updateAfterSale(data, soldVariantIds), when given, replaces load()
 * after a write that affected only sales. State is { data, error }; data is undefined until loaded.
 */
export function createQueryStore({ database, load, updateAfterSale }) {
  const listeners = new Set()
  let state = { data: undefined, error: null }
  let refreshTail = Promise.resolve()
  let revisionAtDeactivation = null

  async function readState(soldVariantIds) {
    const canUpdate = soldVariantIds && updateAfterSale && state.data && !state.error
    try {
      const data = await (canUpdate ? updateAfterSale(state.data, soldVariantIds) : load())
      return data === state.data && !state.error ? state : { data, error: null }
    } catch (error) {
      return { data: undefined, error }
    }
  }

  // Refreshes are serial because updateAfterSale builds on the previous result.
  function refresh({ soldVariantIds }) {
    refreshTail = refreshTail.then(async () => {
      state = await readState(soldVariantIds)
      listeners.forEach((listener) => listener())
    })
  }

  function reload() {
    refresh({})
  }

  /** Follows writes until the returned function is called. Reloads first if any were missed. */
  function activate() {
    if (state.error || revisionAtDeactivation !== database.getRevision()) reload()
    const unsubscribe = database.subscribe(refresh)
    return () => {
      unsubscribe()
      revisionAtDeactivation = database.getRevision()
    }
  }

  function subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  return { activate, reload, subscribe, getState: () => state }
}
