// Paper sizes and the margin of exported PDFs, in points.

export const PAGE_MARGIN = 36

export const PAPER_DIMENSIONS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
}

// The regions whose paper size in Unicode CLDR is US-Letter.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

/** Returns 'letter' or 'a4'; a null regionCode gives 'a4'. */
export function getPaperSize(regionCode) {
  return LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4'
}
