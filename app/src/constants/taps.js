/** A second tap this soon after another, and this near it, is taken for part of the first. */
export const DOUBLE_TAP = { ms: 500, radius: 20 };
