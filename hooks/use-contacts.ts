import { contactsStore } from "../stores/contacts-store"
import { useStore } from "./use-store"

export const useContacts = () => useStore(contactsStore)
