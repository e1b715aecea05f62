import { getName, registerLocale } from "i18n-iso-countries"
import enCountries from "i18n-iso-countries/langs/en.json"
import esCountries from "i18n-iso-countries/langs/es.json"
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from "libphonenumber-js/max"
import type { AppLanguage } from "../types/settings"

registerLocale(enCountries)
registerLocale(esCountries)

export type PhoneProblem =
  | "phoneMissing"
  | "phoneTooShort"
  | "phoneTooLong"
  | "phoneNeedsCountry"
  | "phoneExtension"
  | "phoneInvalid"

/** E.164 from a number as people type or paste it. Without a "+" it is `country`'s. */
export function toE164(
  typed: string,
  country: string | null
): { phone: string } | { problem: PhoneProblem } {
  // The Contacts app copies a number with invisible direction marks around it.
  const text = typed
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^00/, "+")
  if (!text) return { problem: "phoneMissing" }

  const home = country && isSupportedCountry(country) ? country : undefined
  const number = parsePhoneNumberFromString(text, home)
  if (number?.ext) return { problem: "phoneExtension" }
  if (number?.isValid()) return { phone: number.number }

  switch (validatePhoneNumberLength(text, home)) {
    case "TOO_SHORT":
      return { problem: "phoneTooShort" }
    case "TOO_LONG":
      return { problem: "phoneTooLong" }
    case "INVALID_COUNTRY":
      return { problem: "phoneNeedsCountry" }
    default:
      return { problem: "phoneInvalid" }
  }
}

/** The spaced number and its country, so that one read as the wrong country's stands out. */
export function describePhone(phone: string, language: AppLanguage) {
  const number = parsePhoneNumberFromString(phone)
  return {
    number: number?.formatInternational() ?? phone,
    country: number?.country && getName(number.country, language),
  }
}
