import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins the truthy class names. Of two that conflict, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
