const MASK = '[hidden]'
const MAX_MESSAGE_LENGTH = 500
const MIN_TYPED_LENGTH = 2
/** Marks a word as an e-mail or network address, a token, a key, a code or an encoded picture. */
const PRIVATE_WORD = /@|:\/\/|^\W*(data|blob):|[\w+/=-]{22}|\d{6}|\d+\.\d+\.\d+\.\d/
/** Parsers quote their input, often only a piece of it. */
const QUOTATION = /["{][^]*/

const typedByField = new Map<string, string>()

/** A password or a Wi-Fi name has no shape to know it by. */
export function noteTyped(field: string, text: string) {
  if (text.trim().length >= MIN_TYPED_LENGTH) typedByField.set(field, text.trim())
}

export function withoutPrivateTexts(message: string) {
  const longestFirst = [...typedByField.values()].sort((a, b) => b.length - a.length)
  return longestFirst
    .flatMap((typed) => [typed, percentEncoded(typed)])
    .reduce((text, typed) => text.replaceAll(typed, MASK), message)
    .replace(QUOTATION, MASK)
    .replace(/\S+/g, (word) => (PRIVATE_WORD.test(word) ? MASK : word))
    .slice(0, MAX_MESSAGE_LENGTH)
}

function percentEncoded(text: string) {
  return encodeURI(text.replace(/[\ud800-\udfff]/gu, '\ufffd'))
}
