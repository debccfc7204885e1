// Runs device effects whose failure must not interrupt a sale.

/** Awaits runEffect and logs its error as a warning, so the returned promise never rejects. */
export async function runBestEffort(effectName, runEffect) {
  try {
    await runEffect()
  } catch (error) {
    console.warn(`${effectName} failed`, error)
  }
}
