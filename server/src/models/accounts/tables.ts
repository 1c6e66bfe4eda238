import type { User } from "@local-courses/core/schemas/user";

export interface AccountTables {
  users: User & { passwordHash: string };
}
