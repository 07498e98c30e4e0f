rules_version = '2';

// Whatever is not allowed here is denied. Clients write only documents that they own;
// everything else goes through a callable. docs/data.md lists every collection.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    // Claims outlive a removal by up to an hour, so each role is also checked here.
    function access() {
      return get(/databases/$(database)/documents/access/$(request.auth.uid)).data;
    }

    function standing(estateId) {
      return access().estates[estateId];
    }

    function isMember(householdId) {
      return signedIn() && householdId in access().homes;
    }

    // A member, for a record that does not belong to the household's earlier residents.
    function isMemberAt(householdId, time) {
      return isMember(householdId) && time >= access().homes[householdId].historyFrom;
    }

    function isResident(estateId) {
      return signedIn() && standing(estateId).buildings.size() > 0;
    }

    // '*' stands for every building.
    function livesIn(estateId, buildings) {
      return isResident(estateId) && buildings.hasAny(standing(estateId).buildings.concat(['*']));
    }

    function hasDuty(estateId, duties) {
      return signedIn() && request.auth.token.role == 'staff' && standing(estateId).duty in duties;
    }

    function isOffice(estateId) {
      return hasDuty(estateId, ['clerk', 'manager']);
    }

    function isManager(estateId) {
      return hasDuty(estateId, ['manager']);
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasAll(fields)
        && request.resource.data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Accounts

    match /users/{uid} {
      function renames(nickname) {
        return changesOnly(['nickname'])
          && nickname is string && nickname.matches('.{1,24}') && nickname.trim() == nickname;
      }

      function acceptsPrivacy(user) {
        return changesOnly(['privacyVersion', 'privacyAcceptedAt'])
          && user.privacyVersion is int && user.privacyVersion >= resource.data.privacyVersion
          && user.privacyAcceptedAt == request.time;
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && (renames(request.resource.data.nickname) || acceptsPrivacy(request.resource.data));
    }

    match /access/{uid} {
      allow get: if isUser(uid);
    }

    match /audit/{entryId} {
      allow read: if isManager(resource.data.estateId);
    }

    // Bills

    match /bills/{billId} {
      allow read: if (resource.data.status in ['unpaid', 'overdue'] && isMember(resource.data.householdId))
        || isMemberAt(resource.data.householdId, resource.data.closedAt)
        || isOffice(resource.data.estateId);
    }

    match /arrears/{householdId} {
      allow read: if isOffice(resource.data.estateId);
    }

    match /billRuns/{runId} {
      allow read: if isOffice(resource.data.estateId);
    }

    match /feePlans/{planId} {
      allow read: if isOffice(resource.data.estateId);
    }

    match /settlements/{settlementId} {
      allow get: if isMemberAt(resource.data.householdId, resource.data.settledAt);
      allow read: if isOffice(resource.data.estateId);
    }

    // Doors

    match /doors/{doorId} {
      allow read: if (resource.data.inUse == true && livesIn(resource.data.estateId, resource.data.buildings))
        || hasDuty(resource.data.estateId, ['guard', 'clerk', 'manager']);
    }

    // The office gets events from a callable, which leaves the names out.
    match /doorEvents/{eventId} {
      allow read: if isUser(resource.data.userId);
    }

    match /passes/{passId} {
      allow read: if isMemberAt(resource.data.householdId, resource.data.createdAt);
      // A notice can link to a pass that has since been deleted.
      allow get: if signedIn() && resource == null;
    }

    // Households

    match /estates/{estateId} {
      allow read: if signedIn();
    }

    match /estates/{estateId}/buildings/{building} {
      allow get: if signedIn();
    }

    match /households/{householdId} {
      allow get: if isMember(householdId);
      allow read: if isOffice(resource.data.estateId);
    }

    match /invites/{householdId} {
      allow read: if isOffice(resource.data.estateId);
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isOffice(resource.data.estateId);
    }

    match /roster/{householdId} {
      // By the household, since it may have no entry.
      allow get: if isOffice(get(/databases/$(database)/documents/households/$(householdId)).data.estateId);
      allow list: if isOffice(resource.data.estateId);
    }

    // Notices

    function receives(notice) {
      return isUser(notice.userId)
        || isMemberAt(notice.householdId, notice.sentAt)
        || livesIn(notice.estateId, notice.buildings);
    }

    match /notices/{noticeId} {
      allow read: if receives(resource.data)
        || (resource.data.kind == 'announcement' && isOffice(resource.data.estateId));
    }

    match /users/{uid}/noticeReads/{noticeId} {
      function marks(mark, notice) {
        let copied = ['estateId', 'buildings', 'householdId', 'userId', 'sentAt'];
        return receives(notice)
          && hasExactly(copied.concat(['noticeId', 'readAt']))
          && mark.diff(notice).unchangedKeys().hasAll(copied)
          && mark.noticeId == noticeId && mark.readAt == request.time;
      }

      allow read: if isUser(uid);
      allow create, update: if isUser(uid)
        && marks(request.resource.data, get(/databases/$(database)/documents/notices/$(noticeId)).data);
    }

    match /users/{uid}/noticeCutoffs/{id} {
      allow read: if isUser(uid);
      allow create, update: if isUser(uid) && (id in access().homes.keys().concat([uid]))
        && hasExactly(['id', 'unreadFrom'])
        && request.resource.data.id == id && request.resource.data.unreadFrom is int;
    }

    // Parking

    function worksTheBarrier(estateId) {
      return hasDuty(estateId, ['guard', 'clerk', 'manager']);
    }

    match /carParks/{estateId} {
      allow get: if isResident(estateId) || worksTheBarrier(estateId);
    }

    match /parkingGates/{gateId} {
      allow read: if worksTheBarrier(resource.data.estateId);
    }

    match /parkingSessions/{sessionId} {
      allow read: if isMemberAt(resource.data.householdId, resource.data.entryAt)
        || isOffice(resource.data.estateId);
    }

    match /vehicles/{vehicleId} {
      allow read: if isMember(resource.data.householdId) || isOffice(resource.data.estateId);
    }

    // Payments

    match /payments/{paymentId} {
      allow read: if isUser(resource.data.payerId)
        || isMemberAt(resource.data.householdId, resource.data.createdAt)
        || isOffice(resource.data.estateId);
    }

    // Postings

    match /postings/{postingId} {
      allow read: if isResident(resource.data.estateId) || isOffice(resource.data.estateId);
    }

    // Votes. No client reads a vote's ballots or the head of its chain.

    match /votes/{voteId} {
      function vote() {
        return get(/databases/$(database)/documents/votes/$(voteId)).data;
      }

      allow read: if (resource.data.status in ['open', 'closed'] && isResident(resource.data.estateId))
        || isOffice(resource.data.estateId);

      match /turnout/now {
        allow get: if isResident(vote().estateId) || isOffice(vote().estateId);
      }

      // All others are refused alike, whether or not the household has an entry.
      match /roll/{householdId} {
        allow read: if isMember(resource.data.id)
          && access().homes[resource.data.id].since <= vote().opensAt;
      }
    }

    // Shop

    // A token names only the highest role, so a merchant who also has a duty holds 'staff'.
    function sells(record) {
      return isUser(record.merchantId) && request.auth.token.role in ['merchant', 'staff']
        && standing(record.estateId).merchant;
    }

    match /merchants/{sellerId} {
      allow get: if signedIn();
      allow list: if isOffice(resource.data.estateId);
    }

    match /products/{productId} {
      allow read: if (signedIn() && resource.data.listed == true)
        || sells(resource.data)
        || isOffice(resource.data.estateId);
    }

    // A merchant learns a buyer's address only once the order is paid.
    match /orders/{orderId} {
      allow read: if isUser(resource.data.userId)
        || (sells(resource.data) && resource.data.paidAt > 0);
    }

    match /sales/{entryId} {
      allow read: if sells(resource.data) || isOffice(resource.data.estateId);
    }

    match /users/{uid}/addresses/{slot} {
      function isAddress(saved) {
        return hasExactly(['address', 'phone'])
          && saved.address is string && saved.address.matches('(?s).{1,120}')
          && saved.phone is string && saved.phone.matches('([+][0-9]{6,15})?');
      }

      allow read, delete: if isUser(uid);
      // A deleted account's token lives on for a while, and must not bring an address back.
      allow create, update: if isUser(uid) && access() != null
        && slot.matches('[0-9]') && isAddress(request.resource.data);
    }
  }
}
