const anyOf = (words: string) =>
  new RegExp(`(?<!\\p{L})(${words.trim().split(/\s+/).join("|")})(?!\\p{L})`, "iu")

/** Words that would say or hint whether a threat is real. */
export const VERDICT_WORDING = {
  en: anyOf(`
    scam\\p{L}* fraud\\p{L}* fake false hoax bluff\\p{L}* trick\\p{L}* con lie lies lying
    real really true genuine legit\\p{L}* safe unharmed fine virtual impost\\p{L}*
    probabl\\p{L}* likely unlikely usually often suspicious pretend\\p{L}* signs?`),
  es: anyOf(`
    estaf\\p{L}* fraud\\p{L}* fals\\p{L}* engañ\\p{L}* tim[oa]\\p{L}* mentir\\p{L}* miente\\p{L}*
    real\\p{L}* verdad\\p{L}* ciert[oa] auténtic\\p{L}* legítim\\p{L}* segur\\p{L}* salvo virtual
    probabl\\p{L}* suelen? normalmente sospech\\p{L}* fing\\p{L}* impostor\\p{L}* señal\\p{L}*`),
}
