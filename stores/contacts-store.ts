import { createStore } from "@xstate/store"
import {
  deleteContact,
  readContacts,
  writeContact,
} from "../services/database/contacts-table"
import type { ContactFields, TrustedContact } from "../types/contact"
import type { LoadStatus } from "../types/load-status"

export const contactsStore = createStore({
  context: { status: "loading" as LoadStatus, contacts: [] as TrustedContact[] },
  on: {
    loaded: (_context, { contacts }: { contacts: TrustedContact[] }) => ({
      status: "ready" as const,
      contacts,
    }),
    loadFailed: (context) => ({ ...context, status: "failed" as const }),
    saved: (context, { contact }: { contact: TrustedContact }) => ({
      ...context,
      contacts: context.contacts.some(({ id }) => id === contact.id)
        ? context.contacts.map((other) => (other.id === contact.id ? contact : other))
        : [...context.contacts, contact],
    }),
    removed: (context, { id }: { id: string }) => ({
      ...context,
      contacts: context.contacts.filter((contact) => contact.id !== id),
    }),
  },
})

export async function loadContacts() {
  try {
    contactsStore.trigger.loaded({ contacts: await readContacts() })
  } catch {
    contactsStore.trigger.loadFailed()
  }
}

export async function saveContact(fields: ContactFields, id?: string) {
  contactsStore.trigger.saved({ contact: await writeContact(fields, id) })
}

export async function removeContact(id: string) {
  await deleteContact(id)
  contactsStore.trigger.removed({ id })
}
