/** One kind for each reason that the operator can be told in a sentence, whatever the detail. */
export const FAILURE_KINDS = [
  /** The host is unknown, or the connection was refused or cut. */
  "unreachable",
  "timeout",
  /** Status 500 or above. */
  "serverError",
  /** The address, or the file, does not exist. */
  "notFound",
  /** Any other status that is no success. */
  "refused",
  /** The site's robots.txt forbids the page. */
  "robots",
  /** A link or a redirect leaves the site, or redirects never end. */
  "offSite",
  "certificate",
  "oldTls",
  "badHeaders",
  /** The reply is not compressed as its header says. */
  "badCompression",
  /** The bytes are not text in the encoding that they are read in. */
  "encoding",
  "tooLarge",
  /** The page is not the list: a notice, a block page, a new layout. */
  "unrecognised",
  /** The list is drawn by a script. */
  "scripted",
  /** Only part of the list could be read. */
  "incomplete",
  /** A setting of the source does not fit the site. */
  "settings",
  /** So many courses are missing that a second read has to agree. */
  "massRemoval",
  /** The fault is this server's own. */
  "internal",
] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];
