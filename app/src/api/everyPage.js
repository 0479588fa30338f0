import { LIMITS } from '@work-permit/rules';

/** All items of a list that stays short, such as the permit types. */
export default async function everyPage(fetchPage, after) {
  const { items, next } = await fetchPage({ limit: LIMITS.page, after });
  return next ? [...items, ...(await everyPage(fetchPage, next))] : items;
}
