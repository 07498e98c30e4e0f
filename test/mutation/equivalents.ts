// Mutants that no test could notice, since they allow nothing more, under the reason why.

export const equivalentRules = {
  'The next condition reads `request.auth.uid`, which fails for someone who is signed out.': [
    'isUser: signedIn() → true',
    'isMember: signedIn() → true',
    'isResident: signedIn() → true',
    'hasDuty: signedIn() → true',
  ],
  "The next condition reads that home of the caller's, which fails if they have none.": [
    'isMemberAt: isMember(householdId) → true',
    'roll, read: isMember(resource.data.id) → true',
  ],
  'Each caller goes on to read every one of the fields, which fails if one is missing.': [
    'hasExactly: request.resource.data.keys().hasAll(fields) → true',
  ],
  'The next condition calls a method that no other type has.': [
    'renames: nickname is string → true',
    'listsPeople: ids is list → true',
    'isAddress: saved.address is string → true',
    'isAddress: saved.phone is string → true',
  ],
  "The message must be of the same commit, and its own rule ties it to the commit's writer.": [
    'comesWithMessage: message.senderId == uid → true',
  ],
  "The condition turns on the document's id, so a list could show only what a get of it does.": [
    'users, get: get → read',
    'access, get: get → read',
    'rooms, get: get → read',
    'chatMarks, get: get → read',
    'blocks, get: get → read',
    'mutes, get: get → read',
    'households, get: get → read',
    'roster, get: get → read',
    'carParks, get: get → read',
    'turnout, get: get → read',
  ],
  'The condition holds only where there is no document to list.': ['passes, get: get → read'],
};

export const equivalentChecks = {
  "The handler needs the caller's home, and refuses alike if there is none.": [
    ...[
      'doors issuePass',
      'parking addVehicle',
      'parking removeVehicle',
      'parking pay',
      'votes cast',
    ],
    ...['open', 'reply', 'close', 'reopen', 'rate'].map((operation) => `tickets ${operation}`),
  ].map((operation) => `domain/contracts/${operation}: who: 'member' → signedIn`),
  "The filter only saves reads: its results are looked up by the ids of the estate's households.": [
    "bills/runs/demands planDemand: 'estateId' → unfiltered",
    "households/slips debtsIn: 'estateId' → unfiltered",
  ],
  'It only narrows a type: the contract, or the condition beside it, refuses the same.': [
    'chat/messages enter: room → true',
    'chat/people cardOf: user → true',
    'doors/scan scanPass: pass → true',
  ],
  "The server has already refused another estate's vote. This is for the app.": [
    'domain/votes exclusionOf: home.estateId !== vote.estateId → false',
  ],
};
