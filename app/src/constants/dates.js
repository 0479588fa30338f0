/** The value of a date or time that is half typed or impossible. No schema takes it, as some would take null. */
export const UNREADABLE = 'unreadable';
