// The search text and category that narrow the chips.
import { useState } from 'react'
import { filterVariants } from '../../domain/stock'

/** Returns the matching variants in their original order. A search covers every category. */
export function useVariantFilter(variants) {
  const [{ query, selectedCategory }, setFilter] = useState({ query: '', selectedCategory: null })
  const categories = [...new Set(variants.map((variant) => variant.category).filter(Boolean))]
  const category = categories.includes(selectedCategory) ? selectedCategory : null

  return {
    query,
    category,
    categories,
    matchingVariants: category
      ? variants.filter((variant) => variant.category === category)
      : filterVariants(variants, query),
    setQuery: (text) => setFilter({ query: text, selectedCategory: null }),
    setCategory: (name) => setFilter({ query: '', selectedCategory: name }),
  }
}
