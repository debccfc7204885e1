// How each expense category is shown. icon is a Feather name.
export const EXPENSE_CATEGORY_DETAILS = {
  booth: { label: 'Booth', icon: 'grid', hue: 'green' },
  travel: { label: 'Travel', icon: 'truck', hue: 'violet' },
  lodging: { label: 'Lodging', icon: 'home', hue: 'amber' },
  food: { label: 'Food', icon: 'coffee', hue: 'pink' },
  supplies: { label: 'Supplies', icon: 'scissors', hue: 'cyan' },
  other: { label: 'Other', icon: 'more-horizontal', hue: 'slate' },
}

export const EXPENSE_CATEGORIES = Object.keys(EXPENSE_CATEGORY_DETAILS)
