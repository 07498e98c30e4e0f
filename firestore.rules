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

    // Chat. Every message waits for these rules, so they take what they need from `request` once.

    function buildingsOf(uid, estateId) {
      return get(/databases/$(database)/documents/access/$(uid)).data.estates[estateId].buildings;
    }

    // A room's id is estate_{estateId}, building_{estateId}_{building} or direct_{estateId}_{uid}_{uid}.
    function admits(room, uid, buildings) {
      return room[0] == 'building'
        ? room.size() == 3 && room[2] in buildings
        : buildings != [] && (room == ['estate', room[1]]
          || (room[0] == 'direct' && room.size() == 4 && uid in room[2:4]));
    }

    function belongsIn(room, uid) {
      return admits(room, uid, buildingsOf(uid, room[1]));
    }

    function peerIn(room, uid) {
      return room[2] == uid ? room[3] : room[2];
    }

    match /rooms/{roomId} {
      allow get: if belongsIn(roomId.split('_'), request.auth.uid);
    }

    match /rooms/{roomId}/messages/{messageId} {
      // size() counts an emoji twice. A pattern counts it once, but repeats at most 1,000 times.
      function isText(text) {
        return text is string && text != ''
          && (text.size() <= 2000 || text.matches('(?s).{1000}.{0,1000}'));
      }

      function isOwnPicture(picture, uid) {
        let file = get(/databases/$(database)/documents/files/$(picture.id)).data;
        return file.ownerId == uid && file.purpose == 'chat' && file.state == 'ready'
          && picture == {'id': file.id, 'width': file.width, 'height': file.height};
      }

      function takesSlot(slot, uid, now) {
        return getAfter(/databases/$(database)/documents/users/$(uid)/sendSlots/$(slot)).data
          == {'message': roomId + '/' + messageId, 'usedAt': now};
      }

      function isMuted(uid, estateId, now) {
        let mute = /databases/$(database)/documents/mutes/$(estateId + '_' + uid);
        return exists(mute) && get(mute).data.until > now.toMillis();
      }

      function reaches(peerId, uid, estateId) {
        let blocks = /databases/$(database)/documents/blocks/$(peerId);
        return exists(/databases/$(database)/documents/rooms/$(roomId))
          && buildingsOf(peerId, estateId) != []
          && !(exists(blocks) && uid in get(blocks).data.blockedIds);
      }

      function maySend(message, room, uid, now) {
        let user = get(/databases/$(database)/documents/users/$(uid)).data;
        let buildings = buildingsOf(uid, room[1]);
        let building = message.building;
        let text = message.text;
        let picture = message.picture;
        let slot = message.slot;
        return admits(room, uid, buildings) && building in buildings
          && messageId.matches('[A-Za-z0-9]{16,32}')
          && message == {
            'senderId': uid, 'nickname': user.nickname, 'avatarId': user.avatarId,
            'building': building, 'text': text, 'picture': picture, 'slot': slot,
            'sentAt': now, 'hidden': false, 'takenBack': false
          }
          && (picture == null ? isText(text) : text == '' && isOwnPicture(picture, uid))
          && takesSlot(slot, uid, now) && !isMuted(uid, room[1], now)
          && (room[0] != 'direct' || reaches(peerIn(room, uid), uid, room[1]));
      }

      allow read: if belongsIn(roomId.split('_'), request.auth.uid);
      allow create: if maySend(request.resource.data, roomId.split('_'), request.auth.uid, request.time);
    }

    // Each message takes one of its sender's 60 slots, and a slot rests for a minute.
    match /users/{uid}/sendSlots/{slot} {
      function isUse(use) {
        let message = use.message;
        return request.auth.uid == uid && use == {'message': message, 'usedAt': request.time}
          && message is string && message.size() <= 160;
      }

      allow read: if isUser(uid);
      allow create: if isUse(request.resource.data) && slot.matches('[1-5]?[0-9]');
      allow update: if isUse(request.resource.data)
        && resource.data.usedAt + duration.value(1, 'm') <= request.time;
    }

    match /knocks/{knockId} {
      function comesWithMessage(knock, uid, now) {
        let roomId = knock.roomId;
        let messageId = knock.messageId;
        let room = roomId.split('_');
        let message = getAfter(/databases/$(database)/documents/rooms/$(roomId)/messages/$(messageId)).data;
        return knockId == roomId + '_' + uid && room[0] == 'direct'
          && message.senderId == uid && message.sentAt == now
          && knock == {
            'estateId': room[1], 'roomId': roomId, 'messageId': messageId,
            'senderId': uid, 'recipientId': peerIn(room, uid), 'sentAt': now
          };
      }

      allow read: if isUser(resource.data.recipientId) && isResident(resource.data.estateId);
      allow create, update: if comesWithMessage(request.resource.data, request.auth.uid, request.time);
    }

    match /chatMarks/{uid} {
      function marksOneRoom(marks, before) {
        let mark = marks.rooms[marks.roomId];
        return hasExactly(['roomId', 'rooms'])
          && marks.roomId.size() <= 120 && belongsIn(marks.roomId.split('_'), uid)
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
