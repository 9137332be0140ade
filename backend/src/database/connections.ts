/** How many connections one process opens. */
export const CONNECTIONS = 16;

// Pulls and writes each get a share, so that neither holds up the other. The rest are for signing in.
export const PULL_CONNECTIONS = 6;
export const WRITE_CONNECTIONS = 8;
