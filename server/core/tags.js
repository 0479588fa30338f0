import { Refusal } from '#rules';
import { hashOf } from './hashes.js';

const TAG_LENGTH = 24;

/** A record with its `etag`, which follows `facts`: what a person could edit in it, or is asked to judge. */
export const tagged = (record, facts) => ({ ...record, etag: `"${hashOf(facts).slice(0, TAG_LENGTH)}"` });

/** The same, where the facts are some of the record's own fields. */
export const taggedBy = (record, names) =>
  tagged(
    record,
    names.map((name) => record[name] ?? null),
  );

// A proxy that compresses an answer marks its tag as weak.
const bare = (tag) => tag.trim().replace(/^W\/|"/g, '');

/** `ifMatch` is the header, which lists the tags that the sender has seen. */
export const staleRefusal = (ifMatch, current) =>
  ifMatch.split(',').some((seen) => ['*', bare(current.etag)].includes(bare(seen)))
    ? null
    : new Refusal(
        'stale',
        'This has changed since you opened it, so nothing was done. Read it again first.',
        { current },
      );
