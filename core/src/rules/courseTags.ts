export const AUDIENCES = ["toddler", "elementary", "teen", "adult", "senior"] as const;
export type Audience = (typeof AUDIENCES)[number];

export const SUBJECT_FIELDS = [
  "reading",
  "language",
  "digital",
  "science",
  "arts",
  "music",
  "health",
  "humanities",
  "career",
  "living",
  "other",
] as const;
export type SubjectField = (typeof SUBJECT_FIELDS)[number];
