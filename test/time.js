import { toTimestamp } from '@/lib/dates';

/** Converts a local 'yyyy-MM-ddTHH:mm' to a timestamp, so that tests pass in every time zone. */
export const toLocalTimestamp = (localTime) => toTimestamp(new Date(localTime));
