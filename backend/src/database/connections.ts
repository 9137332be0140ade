/** How many connections one process opens. Pulls have their own, so that they never hold up a save. */
export const CONNECTIONS = 12;
export const PULL_CONNECTIONS = 6;
