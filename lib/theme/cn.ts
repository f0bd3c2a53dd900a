import { type ClassValue, clsx } from "clsx"
import { twMerge } from "tailwind-merge"

/** Joins Tailwind classes; of two that set the same thing, the later wins. */
export function cn(...parts: ClassValue[]): string {
  return twMerge(clsx(parts))
}
