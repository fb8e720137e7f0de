import { createContext } from 'react';

/** True in content that an open sheet covers. */
export const InertContext = createContext(false);
