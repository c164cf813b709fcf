import { createContext } from 'react';

/** True inside a section, a sheet or a dialog, where waiting and failing must take little room. */
export const IsPartContext = createContext(false);
