// Approximates the phone's text size setting, which a browser does not apply.

/** Scales all text but icons and tab labels. Text above 20 px is capped at 1.3, as in AppText. */
export function simulateTextScale(page, textScale) {
  return page.addInitScript((requestedScale) => {
    function scaleText() {
      const elements = [...document.querySelectorAll('#root :is([dir="auto"], input, textarea)')]
        .filter((element) => !element.closest('[role="tablist"]'))
        .filter((element) => !/feather/i.test(getComputedStyle(element).fontFamily))
      for (const element of elements) {
        const isLarge = parseFloat(getComputedStyle(element).fontSize) > 20
        element.style.zoom = isLarge ? Math.min(requestedScale, 1.3) : requestedScale
      }
    }
    new MutationObserver(scaleText).observe(document, { childList: true, subtree: true })
  }, textScale)
}
