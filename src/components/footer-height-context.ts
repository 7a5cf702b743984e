import { createContext } from 'react';

/** Height of the enclosing screen's footer, which stays above the keyboard. */
export const FooterHeightContext = createContext(0);
