/** A page that is closed cannot wake itself, so a browser has no alerts. */
export const phoneAlerts = undefined;
