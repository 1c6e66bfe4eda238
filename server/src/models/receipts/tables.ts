export interface ReceiptRow {
  id: string;
  sealedResult: string;
  expiresAt: string;
}

export interface ReceiptTables {
  receipts: ReceiptRow;
}
