// Controls can drive a terminal, and format characters can reorder or hide what it shows.
const UNSEEN = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu

function escape(character: string): string {
  return character
    .split("")
    .map((unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`)
    .join("")
}

/** Spells out what a terminal must not be given, in escapes that are also valid JSON. */
export function visible(text: string): string {
  return text.replace(UNSEEN, escape)
}

// Printable Latin-1, less the quote, the backslash and the soft hyphen.
const NEEDS_NO_ESCAPE = /^[ !#-[\]-~¡-¬®-ÿ]*$/

/** A JSON string that is safe to print. */
export function jsonString(text: string): string {
  return NEEDS_NO_ESCAPE.test(text) ? `"${text}"` : visible(JSON.stringify(text))
}
