/** Hong Kong, the Cloud Functions region nearest to the estates. */
export const functionsRegion = 'asia-east2';

/** Both server entries export their functions as one group, whose name prefixes each of them. */
export const functionName = (name: string) => `tongyuan-${name}`;
