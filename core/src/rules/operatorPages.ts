/** The operator's public pages. App stores hold these addresses, so they must not change. */
export const OPERATOR_PAGES = {
  contact: "/legal/contact",
  seller: "/legal/seller",
  privacyNotice: "/legal/privacy",
  terms: "/legal/terms",
  refundPolicy: "/legal/refunds",
  accountDeletion: "/legal/delete-account",
} as const;
export type OperatorPage = keyof typeof OPERATOR_PAGES;
