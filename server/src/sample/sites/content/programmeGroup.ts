/** Courses that share an audience. Each course takes one entry from every list. */
export interface ProgrammeGroup {
  /** Spelled in the several ways that institutions spell them. */
  audiences: string[];
  /** 0 for Sunday to 6 for Saturday. */
  weekdays: number[];
  hours: `${string}~${string}`[];
  venues: string[];
  /** In won. */
  fees: number[];
  about: string;
  materials?: string;
  titles: string[];
}
