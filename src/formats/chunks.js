// Splits long work into chunks, and yields to the event loop between them so that the screen updates.
const DEFAULT_CHUNK_SIZE = 250

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0))
}

/**
 * Returns runChunks(items, processChunk, chunkSize), which awaits processChunk(chunk, startIndex)
 * for each slice of items. After each full chunk's worth of items, counted across calls, it calls
 * onProgress(processedCount / totalCount) and yields. Work smaller than one chunk never yields.
 */
export function createChunkRunner(totalCount, onProgress) {
  let processedCount = 0
  let chunksSinceYield = 0

  return async function runChunks(items, processChunk, chunkSize = DEFAULT_CHUNK_SIZE) {
    for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
      const chunk = items.slice(startIndex, startIndex + chunkSize)
      await processChunk(chunk, startIndex)
      processedCount += chunk.length
      chunksSinceYield += chunk.length / chunkSize
      if (chunksSinceYield < 1) continue
      chunksSinceYield = 0
      onProgress?.(processedCount / totalCount)
      await yieldToEventLoop()
    }
  }
}
