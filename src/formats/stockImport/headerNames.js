// The header words that name each stock field, most specific first.
import { getCurrency } from '../../constants/currencies'
import { normalizeText } from '../../domain/text'

const MAX_HEADER_LENGTH = 80
// "Price (USD)" is a price, but "Cost (total)" and "Qty (sold)" are other figures.
const BRACKETED_UNIT = /[([](?![^)\]]*(?:total|sold|cents|pence))[^)\]]*[)\]]/g
const CURRENCY_SUFFIX = /[ _/-](?:in )?([a-z]{3})$/
const PUNCTUATION = /[^\p{L}\p{N}]/gu

/** Reduces a header to a comparable key: " Unit_Price (USD)" becomes "unitprice". */
export function toHeaderKey(header) {
  if (header.length > MAX_HEADER_LENGTH) return ''
  return normalizeText(header)
    .replace(BRACKETED_UNIT, '')
    .replace(CURRENCY_SUFFIX, (suffix, code) => (getCurrency(code.toUpperCase()) ? '' : suffix))
    .replace(PUNCTUATION, '')
}

function listKeys(names) {
  return names.split(',').map((name) => toHeaderKey(name.trim()))
}

const SHOPIFY_OPTION_KEYS = listKeys('option1 value, option2 value, option3 value')
const ATTRIBUTE_KEYS =
  listKeys(`size, color, colour, finish, style, größe, groesse, farbe, taille, couleur,
  talla, tamaño, tamanho, サイズ`)

/** Columns of one group join into a single variant label. */
export const OPTION_KEY_GROUPS = [SHOPIFY_OPTION_KEYS, ATTRIBUTE_KEYS]

/** Square appends the name of the location to this header. */
export const LOCATION_QUANTITY_KEY = 'currentquantity'

export const FIELD_KEYS = {
  productName:
    listKeys(`product name, item name, product title, product, item, title, name, products, items,
    listing, listing title, design, artwork, merch, article, artikel, produkt, produit, producto, artículo,
    produto, nom, nombre, nome, bezeichnung, 商品名, 商品, 品名, 상품명, item description, description`),
  variantLabel: [
    ...listKeys(`variant, variant name, variant label, variant title, variation, variation name, variants,
      variante, バリエーション, option, options, 옵션, option1 value`),
    ...ATTRIBUTE_KEYS,
    ...listKeys('version, format'),
  ],
  category:
    listKeys(`category, categories, type, product type, item type, product category, reporting category,
    group, section, collection, kategorie, catégorie, categoría, カテゴリ, カテゴリー, 分類`),
  price:
    listKeys(`price, variant price, unit price, selling price, sell price, sales price, retail price,
    price each, price per item, price per unit, item price, list price, sale price, sells for, retail, prices,
    preis, verkaufspreis, prix, precio, preço, prezzo, prijs, pris, cena, harga, 価格, 販売価格, 単価, 价格,
    價格, 가격`),
  unitCost:
    listKeys(`unit cost, cost per item, default unit cost, cost per unit, cost each, cost price,
    item cost, production cost, print cost, cost to make, cost of goods, cogs, purchase price, cost, costs,
    stückkosten, einkaufspreis, kosten, coût, costo, coste, custo, 原価, 成本, 원가`),
  openingQty:
    listKeys(`opening quantity, opening qty, opening stock, starting quantity, starting qty,
    starting stock, variant inventory qty, inventory quantity, ${LOCATION_QUANTITY_KEY}, quantity, qty, stock,
    in stock, stock qty, stock quantity, stock count, quantity in stock, qty in stock, on hand, qty on hand,
    quantity on hand, inventory, count, units, copies, pieces, pcs, available, brought, menge, anzahl, bestand,
    quantité, qté, cantidad, quantidade, quantità, aantal, antal, 数量, 數量, 在庫, 在庫数, 수량`),
}
