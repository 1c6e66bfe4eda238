import { createURL } from "expo-linking";
import { SERVER_URL } from "./serverAddress";

export const linkPrefixes = (): string[] => [createURL("/"), SERVER_URL];

/** A link that opens a screen for anyone, with or without the app installed. */
export const linkTo = (path: string): string => `${SERVER_URL}/${path}`;
