/** A phone enlarges text by itself. */
export default (style) => style;
