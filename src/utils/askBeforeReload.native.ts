/** A phone has no reload, and closes an app without asking it. */
export const askBeforeReload = () => () => {};
