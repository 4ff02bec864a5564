/** The keys of an English tree, with any text in each place. */
export type Texts<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : Texts<Tree[Key]>
}
