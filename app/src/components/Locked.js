import { createContext } from 'react';

/** While its `value` is true, nothing inside takes typing or a tap. What a form is sending must be what it shows. */
export default createContext(false);
