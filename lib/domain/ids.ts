import { customAlphabet } from "nanoid/non-secure";

/** Returns a random row id. Ids are unique keys, not secrets; every fix repeats one, so they are short. */
export const generateId: () => string = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 14);
