import { z } from "zod"
import { receiptSchema, type Receipt } from "../../contract"
import { receiptText } from "../billing/receipt-text"
import { inTransaction, readRow, writeRow } from "../database/rows"

const purchaseRow = z.object({ receipt: receiptText, delivered: z.coerce.boolean() })

/** The store's latest receipt, and whether our server has given its answer to it. */
export const readPurchase = () => readRow(purchaseRow, "SELECT * FROM purchase")

const asText = (receipt: Receipt) => JSON.stringify(receiptSchema.parse(receipt))

export const keepReceipt = (receipt: Receipt) =>
  writeRow("purchase", { id: 1, receipt: asText(receipt), delivered: false })

/** Leaves alone a newer receipt that was kept while this one was on its way. */
export const markDelivered = (receipt: Receipt) =>
  inTransaction((database) =>
    database.runAsync(
      "UPDATE purchase SET delivered = 1 WHERE receipt = ?",
      asText(receipt)
    )
  )
