// The products of the sample events. Amounts are US cents.
function buildProduct(name, category, chipColor, variantRows) {
  const variants = variantRows.map(([label, price, unitCost, openingQty]) => ({
    label,
    price,
    unitCost,
    openingQty,
    chipColor,
  }))
  return { name, category, variants }
}

export const SAMPLE_PRODUCTS = [
  buildProduct('Moth Garden', 'Prints', 'violet', [
    ['A5 Print', 1000, 180, 20],
    ['A3 Print', 2500, 450, 10],
  ]),
  buildProduct('Koi Pond', 'Prints', 'blue', [['A5 Print', 1000, 180, 24]]),
  buildProduct('Sticker', 'Stickers', 'green', [
    ['Frog Wizard', 400, 45, 50],
    ['Sleepy Cat', 400, 45, 5],
    ['Tea Dragon', 400, 45, 2],
  ]),
  buildProduct('Enamel pin', 'Pins', 'amber', [['Luna Moth', 1200, 260, 30]]),
  buildProduct('Charm', 'Pins', 'pink', [['Ghost Boba', 1200, 225, 20]]),
  buildProduct('Zine', 'Paper', 'cyan', [['Night Market', 800, 190, 30]]),
  buildProduct('Tote', 'Bags', 'blue', [['Koi Pond', 2200, 700, 12]]),
  buildProduct('Washi tape', 'Paper', 'amber', [['Mushrooms', 600, 110, 28]]),
  buildProduct('Postcard', 'Paper', 'pink', [['Tea Dragon', 300, 30, 40]]),
]

/** Names at the 60-character limit and prices at the upper limit, in yen. */
export const EXTREME_PRODUCTS = [
  buildProduct(
    'The Extraordinarily Long Moonlit Procession of Paper Foxes I',
    'Limited edition museum-grade archival prints, signed by hand',
    'violet',
    [
      ['Framed giclée on cotton rag, hand-embellished with gold leaf', 1_000_000, 250_000, 40],
      ['Unframed', 128_000, 31_000, 9_999],
    ],
  ),
  buildProduct('同人誌 🎨', 'Books', 'pink', [['夜市の猫', 1_500, 400, 300]]),
  buildProduct('Sticker', 'Stickers', 'green', [['Sticker', 300, 40, 9_999]]),
]
