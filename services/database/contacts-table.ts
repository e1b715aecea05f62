import { randomUUID } from "expo-crypto"
import { z } from "zod"
import type { ContactFields, TrustedContact } from "../../types/contact"
import { readRows, runStatement } from "./rows"

const contactRow = z.object({ id: z.string(), name: z.string(), phone: z.string() })

/** In the order that they were added, so that the first person stays first. */
export function readContacts(): Promise<TrustedContact[]> {
  return readRows(contactRow, "SELECT * FROM trusted_contacts ORDER BY rowid")
}

/** Adds a contact, or changes the one with this id. */
export async function writeContact(
  { name, phone }: ContactFields,
  id: string = randomUUID()
): Promise<TrustedContact> {
  await runStatement(
    `INSERT INTO trusted_contacts (id, name, phone) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, phone = excluded.phone`,
    id,
    name,
    phone
  )
  return { id, name, phone }
}

export async function deleteContact(id: string) {
  await runStatement("DELETE FROM trusted_contacts WHERE id = ?", id)
}
