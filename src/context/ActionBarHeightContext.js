import { createContext } from 'react';

/** The measured height of the enclosing Screen's action bar. */
export default createContext(0);
