export interface TrustedContact {
  id: string
  name: string
  /** E.164. */
  phone: string
}

export type ContactFields = Omit<TrustedContact, "id">
