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

    function isStaff(estateId) {
      return hasDuty(estateId, ['guard', 'clerk', 'manager']);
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
        || isStaff(resource.data.estateId);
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

    // Chat

    // A room's id is estate_{estateId}, building_{estateId}_{building} or direct_{estateId}_{uid}_{uid}.
    function belongsIn(room) {
      let buildings = standing(room[1]).buildings;
      return signedIn() && buildings.size() > 0 && (
        (room[0] == 'estate' && room.size() == 2)
        || (room[0] == 'building' && room.size() == 3 && room[2] in buildings)
        || (room[0] == 'direct' && room.size() == 4 && request.auth.uid in room[2:4]));
    }

    function peerIn(room) {
      return room[2] == request.auth.uid ? room[3] : room[2];
    }

    match /rooms/{roomId} {
      allow get: if belongsIn(roomId.split('_'));
    }

    match /rooms/{roomId}/messages/{messageId} {
      function isFresh(message) {
        return messageId.matches('[A-Za-z0-9]{16,32}')
          && hasExactly(['senderId', 'nickname', 'avatarId', 'building', 'text', 'picture', 'sentAt', 'hidden', 'takenBack'])
          && message.sentAt == request.time && message.hidden == false && message.takenBack == false;
      }

      function showsSender(message, estateId) {
        let user = get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
        return message.senderId == request.auth.uid
          && message.nickname == user.nickname && message.avatarId == user.avatarId
          && message.building in standing(estateId).buildings;
      }

      // size() counts an emoji twice. A pattern counts it once, but repeats at most 1,000 times.
      function isText(text) {
        return text is string && text.size() > 0
          && (text.size() <= 2000 || text.matches('(?s).{1000}.{0,1000}'));
      }

      function isOwnPicture(picture) {
        let file = get(/databases/$(database)/documents/files/$(picture.id)).data;
        return file.ownerId == request.auth.uid && file.purpose == 'chat' && file.state == 'ready'
          && picture == {'id': file.id, 'width': file.width, 'height': file.height};
      }

      function hasContent(message) {
        return message.picture == null
          ? isText(message.text)
          : message.text == '' && isOwnPicture(message.picture);
      }

      function takesSlot() {
        let rate = getAfter(/databases/$(database)/documents/sendRates/$(request.auth.uid)).data;
        return rate.message == roomId + '/' + messageId && rate.usedAt[rate.slot] == request.time;
      }

      function isMuted(estateId) {
        let mute = /databases/$(database)/documents/mutes/$(estateId + '_' + request.auth.uid);
        return exists(mute) && get(mute).data.until > request.time.toMillis();
      }

      function reaches(peerId, estateId) {
        let blocks = /databases/$(database)/documents/blocks/$(peerId);
        return exists(/databases/$(database)/documents/rooms/$(roomId))
          && get(/databases/$(database)/documents/access/$(peerId)).data.estates[estateId].buildings.size() > 0
          && !(exists(blocks) && request.auth.uid in get(blocks).data.blockedIds);
      }

      function maySend(message, room) {
        return belongsIn(room) && isFresh(message) && showsSender(message, room[1])
          && hasContent(message) && takesSlot() && !isMuted(room[1])
          && (room[0] != 'direct' || reaches(peerIn(room), room[1]));
      }

      allow read: if belongsIn(roomId.split('_'));
      allow create: if maySend(request.resource.data, roomId.split('_'));
    }

    // Each message takes one of its sender's 60 slots, and a slot rests for a minute.
    match /sendRates/{uid} {
      function takesRestedSlot(rate, before) {
        return hasExactly(['message', 'slot', 'usedAt'])
          && rate.message is string && rate.message.size() <= 160
          && rate.slot.matches('[1-5]?[0-9]')
          && rate.usedAt.diff(before).affectedKeys().hasOnly([rate.slot])
          && rate.usedAt[rate.slot] == request.time
          && (!(rate.slot in before) || before[rate.slot] + duration.value(1, 'm') <= request.time);
      }

      allow get: if isUser(uid);
      allow create: if isUser(uid) && takesRestedSlot(request.resource.data, {});
      allow update: if isUser(uid) && takesRestedSlot(request.resource.data, resource.data.usedAt);
    }

    match /knocks/{knockId} {
      function comesWithMessage(knock) {
        let room = knock.roomId.split('_');
        let message = getAfter(/databases/$(database)/documents/rooms/$(knock.roomId)/messages/$(knock.messageId)).data;
        return hasExactly(['estateId', 'roomId', 'messageId', 'senderId', 'recipientId', 'sentAt'])
          && knockId == knock.roomId + '_' + knock.senderId
          && room[0] == 'direct' && knock.estateId == room[1] && knock.recipientId == peerIn(room)
          && knock.sentAt == request.time
          && message.senderId == knock.senderId && message.sentAt == request.time;
      }

      allow read: if isUser(resource.data.recipientId) && isResident(resource.data.estateId);
      allow create, update: if isUser(request.resource.data.senderId)
        && comesWithMessage(request.resource.data);
    }

    match /chatMarks/{uid} {
      function marksOneRoom(marks, before) {
        let mark = marks.rooms[marks.roomId];
        return hasExactly(['roomId', 'rooms'])
          && marks.roomId.size() <= 120 && belongsIn(marks.roomId.split('_'))
          && marks.rooms.size() <= 3000
          && marks.rooms.diff(before).affectedKeys().hasOnly([marks.roomId])
          && mark.keys().hasOnly(['readAt', 'wroteAt'])
          && mark.get('readAt', 0) is int && mark.get('wroteAt', 0) is int;
      }

      allow get: if isUser(uid);
      allow create: if isUser(uid) && marksOneRoom(request.resource.data, {});
      allow update: if isUser(uid) && marksOneRoom(request.resource.data, resource.data.rooms);
    }

    match /blocks/{uid} {
      function listsPeople(ids) {
        return ids is list && ids.size() <= 100
          && ids.concat(['']).join(' ').matches('([A-Za-z0-9]{1,40} )*')
          && ids.join('').matches('[A-Za-z0-9]*');
      }

      allow get: if isUser(uid);
      allow create, update: if isUser(uid)
        && hasExactly(['blockedIds']) && listsPeople(request.resource.data.blockedIds);
    }

    match /reports/{reportId} {
      allow read: if isOffice(resource.data.estateId);
    }

    // Its id is {estateId}_{uid}, so that its absence can be read too.
    match /mutes/{muteId} {
      allow get: if isUser(muteId.split('_')[1]) || isOffice(muteId.split('_')[0]);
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

    match /carParks/{estateId} {
      allow get: if isResident(estateId) || isStaff(estateId);
    }

    match /parkingGates/{gateId} {
      allow read: if isStaff(resource.data.estateId);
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

    // Tickets

    function followsTicket(ticket) {
      return isMemberAt(ticket.householdId, ticket.createdAt) || isOffice(ticket.estateId);
    }

    match /tickets/{ticketId} {
      allow read: if followsTicket(resource.data);
    }

    match /ticketMessages/{messageId} {
      allow read: if followsTicket(get(/databases/$(database)/documents/tickets/$(resource.data.ticketId)).data);
    }
  }
}
