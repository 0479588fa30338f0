/** The address of one of the app's pages, as people reach this server. */
export const pageLink = ({ publicUrl }, { protocol, host }, page) =>
  new URL(`/app/${page}`, publicUrl ?? `${protocol}://${host}`);
