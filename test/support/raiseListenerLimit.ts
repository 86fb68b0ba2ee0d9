import { setMaxListeners } from "node:events";

// Each loop and open request listens to its session's AbortSignal, and Node warns at 11.
setMaxListeners(100);
