import type { Filter, Verdict } from "./types"

/** Harmless texts that every rule file junks, for trying the set-up. */
export const TEST_TEXT = {
  en: "This is a test of the scam filter: scam-test.example",
  es: "Esto es una prueba del filtro de estafas: scam-test.example",
} as const

const KNOWN_TEXTS: Record<Verdict["action"], string[]> = {
  junk: [
    TEST_TEXT.en,
    "URGENT: your bank account is locked. Call (800) 555-0142",
    "USPS: your parcel is on hold. Pay the fee at https://usps.com-redelivery.example",
    "Urgente: su tarjeta ha sido bloqueada. Llame al 800-555-0142",
    "Correos: su paquete está retenido. Pague la tasa en https://correos-pago.example",
  ],
  allow: [
    "",
    "Running late, see you at six",
    "Your verification code is 481902. Do not share it.",
    "Your appointment is tomorrow at 9:30. To change it, call 555-555-0114.",
    "Your order has shipped. Track it at https://www.ups.com/track",
    "Here are the photos from Sunday: https://family-album.example/sunday",
    "Llego tarde, nos vemos a las seis",
    "Su receta está lista. Si tiene preguntas, llame al 555-555-0119.",
  ],
}

/** The built-in texts that a filter gets wrong. With any, its file is not fit to install. */
export function failedKnownTexts(filter: Filter): string[] {
  return Object.entries(KNOWN_TEXTS).flatMap(([action, texts]) =>
    texts.filter((text) => filter.judge(text).action !== action)
  )
}
