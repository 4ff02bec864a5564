/** The screens that are keeping the display on. */
export const awakeHolders = new Set<string>()
