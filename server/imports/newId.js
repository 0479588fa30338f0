// Ids that rise with time lie together in an index. Random ones would make an import rewrite a page for each row.
export { v7 as newId } from 'uuid';
