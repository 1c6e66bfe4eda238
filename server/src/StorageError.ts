import { SetupError } from "./config/SetupError";

/** The database cannot be used for now, through no fault of the request. The message says why. */
export class StorageError extends SetupError {}
