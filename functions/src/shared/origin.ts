/** Google's front end appends the address that it saw. Earlier entries are the caller's own word. */
export const originOf = (forwardedFor: string | undefined) =>
  forwardedFor?.split(',').at(-1)?.trim() ?? 'direct';
