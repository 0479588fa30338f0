/** The tabs, in order. `roles` limits who sees one, and `count` reads its badge from the inbox. */
export default [];
