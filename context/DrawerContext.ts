import { createContext } from "react";

/** Whether the drawer stays open beside the screens. */
export const IsDrawerPermanentContext = createContext(false);
