rules_version = '2';

// A client writes only its own documents, and in them only the listed fields. A collection without
// a `match` block is closed to clients. The limits here repeat those in domain/; tests/rules checks
// both sides of each.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getPath(collectionId, documentId) {
      return /databases/$(database)/documents/$(collectionId)/$(documentId);
    }

    function getUser(userId) {
      return get(getPath('users', userId)).data;
    }

    // An ID token outlives a deletion, suspension or role change by up to an hour, so these read
    // the user document. A user under deletion has none.
    function isActiveCaller(userId) {
      return isCaller(userId) && exists(getPath('users', userId));
    }

    function hasExpired(deadline) {
      return deadline == null || deadline <= request.time;
    }

    function isCallerSuspended() {
      return !hasExpired(getUser(request.auth.uid).suspendedUntil);
    }

    function isModerator() {
      return isSignedIn()
        && request.auth.token.get('role', null) == 'moderator'
        && getUser(request.auth.uid).role == 'moderator';
    }

    function hasBlockBetween(firstId, secondId) {
      return exists(getPath('blocks', firstId + '_' + secondId))
        || exists(getPath('blocks', secondId + '_' + firstId));
    }

    function isRoomMember(roomId) {
      return exists(getPath('roomMembers', roomId + '_' + request.auth.uid));
    }

    // These let a caller `get` an own document that does not exist. A uid contains no underscore.
    function startsWithCallerId(documentId) {
      return isCaller(documentId.split('_')[0]);
    }

    function endsWithCallerId(documentId) {
      let parts = documentId.split('_');
      return isCaller(parts[parts.size() - 1]);
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isClientId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}');
    }

    match /users/{userId} {
      function isRoundedCoordinate(value, max) {
        return value is number && math.abs(value) <= max && math.round(value * 100) / 100.0 == value;
      }

      function hasValidLocation(user) {
        return (user.approxLat == null && user.approxLng == null)
          || (user.locationEnabled
            && isRoundedCoordinate(user.approxLat, 90)
            && isRoundedCoordinate(user.approxLng, 180));
      }

      // Rules have no loop, so the years and the goals are each matched as one joined string. The last
      // condition rejects a goal that is a string of digits.
      function areValidReadingGoals(goals) {
        return goals is map
          && goals.size() <= 100
          && goals.keys().join(',').matches('([0-9]{4}(,[0-9]{4})*)?')
          && goals.values().join(',').matches('([1-9][0-9]{0,3}(,[1-9][0-9]{0,3})*)?')
          && !goals.values().hasAny(goals.values().join(',').split(','));
      }

      function hasValidSettings(user) {
        return user.locationEnabled is bool
          && hasValidLocation(user)
          && user.listVisibility in ['public', 'followers', 'private']
          && user.notificationsEnabled is bool
          && areValidReadingGoals(user.readingGoals);
      }

      allow get: if isCaller(userId);
      allow update: if isCaller(userId)
        && getChangedKeys().hasOnly([
          'locationEnabled', 'approxLat', 'approxLng', 'listVisibility', 'notificationsEnabled',
          'readingGoals'
        ])
        && hasValidSettings(request.resource.data);
    }

    match /publicProfiles/{userId} {
      allow read: if isSignedIn();
    }

    match /books/{bookId} {
      allow get: if isSignedIn() && resource == null;
      allow read: if isSignedIn() && resource.data.hidden == false;
    }

    match /bookCovers/{bookId} {
      allow get: if isSignedIn()
        && (resource == null || get(getPath('books', bookId)).data.hidden == false || isModerator());
    }

    match /listEntries/{entryId} {
      function isLocalDateOrNull(value) {
        return value == null || value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
      }

      function isPageCountOrNull(value) {
        return value == null || isInteger(value, 1, 20000);
      }

      function isValidBook(book) {
        return hasExactKeys(book, [
            'id', 'source', 'title', 'author', 'year', 'genre', 'totalPages', 'hasCover'
          ])
          && isClientId(book.id)
          && book.source in ['catalog', 'custom', 'imported']
          && isText(book.title, 1, 300)
          && isText(book.author, 1, 200)
          && (book.year == null || book.year is int)
          && (book.genre == null || isText(book.genre, 1, 40))
          && isPageCountOrNull(book.totalPages)
          && book.hasCover is bool;
      }

      function hasValidProgress(entry) {
        return entry.status in ['want', 'reading', 'read']
          && isPageCountOrNull(entry.totalPages)
          && (entry.currentPage == null || isInteger(entry.currentPage, 0, 20000))
          && isInteger(entry.percent, 0, 100)
          && (entry.status != 'read' || entry.percent == 100)
          && isLocalDateOrNull(entry.startedAt)
          && isLocalDateOrNull(entry.finishedAt)
          && entry.previousReads is list
          && entry.previousReads.size() <= 100
          && entry.isAbandoned is bool;
      }

      function hasValidReview(entry) {
        return (entry.rating == null || (entry.rating > 0 && entry.rating <= 5))
          && (entry.review == null || isText(entry.review, 0, 20000))
          && entry.hasSpoilers is bool;
      }

      function hasValidTimes(entry) {
        return entry.addedAt is timestamp
          && entry.updatedAt <= request.time + duration.value(5, 'm')
          && entry.syncedAt == request.time
          && (entry.deletedAt == null || entry.deletedAt is timestamp);
      }

      function isValidOwnEntry(entry) {
        return hasExactKeys(entry, [
            'userId', 'bookId', 'book', 'status', 'totalPages', 'currentPage', 'percent',
            'startedAt', 'finishedAt', 'previousReads', 'isAbandoned', 'rating', 'review',
            'hasSpoilers', 'isImported', 'isImportedAsRead', 'addedAt', 'updatedAt', 'syncedAt',
            'deletedAt'
          ])
          && isActiveCaller(entry.userId)
          && entryId == entry.userId + '_' + entry.bookId
          && entry.book.id == entry.bookId
          && entry.isImported is bool
          && entry.isImportedAsRead is bool
          && isValidBook(entry.book)
          && hasValidProgress(entry)
          && hasValidReview(entry)
          && hasValidTimes(entry);
      }

      function publishesReview(entry, storedEntry) {
        return !(entry.rating in [null, storedEntry.rating] && entry.review in [null, storedEntry.review]);
      }

      // The flags withhold stars, so only an import over a tombstone changes them, and only to true.
      function keepsImportFlags(entry, storedEntry) {
        return !getChangedKeys().hasAny(['isImported', 'isImportedAsRead'])
          || (storedEntry.deletedAt != null
            && entry.isImported
            && (entry.isImportedAsRead || !storedEntry.isImportedAsRead));
      }

      function isSharedWithCaller(ownerId) {
        let owner = getUser(ownerId);
        return !owner.isAnonymous
          && (owner.listVisibility == 'public'
            || (owner.listVisibility == 'followers'
              && exists(getPath('follows', request.auth.uid + '_' + ownerId))))
          && !hasBlockBetween(ownerId, request.auth.uid);
      }

      allow get: if startsWithCallerId(entryId) && isActiveCaller(request.auth.uid);
      allow list: if isActiveCaller(resource.data.userId);
      allow read: if isSignedIn()
        && resource.data.deletedAt == null
        && isSharedWithCaller(resource.data.userId);
      allow create: if isValidOwnEntry(request.resource.data)
        && !(publishesReview(request.resource.data, {'rating': null, 'review': null}) && isCallerSuspended());
      allow update: if isValidOwnEntry(request.resource.data)
        && request.resource.data.updatedAt >= resource.data.updatedAt
        && keepsImportFlags(request.resource.data, resource.data)
        && !(publishesReview(request.resource.data, resource.data) && isCallerSuspended());
    }

    match /rooms/{roomId} {
      allow read: if isSignedIn();

      match /messages/{messageId} {
        function isValidMessage(message) {
          return hasExactKeys(message, [
              'roomId', 'authorId', 'authorHandle', 'authorLevel', 'body', 'sentAt', 'hidden',
              'isDeleted', 'replyToId', 'progressPercent', 'reactionCounts'
            ])
            && isClientId(messageId)
            && message.roomId == roomId
            && isText(message.body, 1, 1000)
            && message.body.trim() != ''
            && message.sentAt == request.time
            && message.hidden == false
            && message.isDeleted == false
            && (message.replyToId == null || isClientId(message.replyToId))
            && (message.progressPercent == null || isInteger(message.progressPercent, 0, 100))
            && message.reactionCounts == {};
        }

        function canPost(author, message) {
          return message.authorHandle == author.handle
            && isInteger(message.authorLevel, 1, author.level)
            && hasExpired(author.suspendedUntil)
            && hasExpired(author.rateLimitedUntil);
        }

        allow read: if isSignedIn();
        allow create: if isCaller(request.resource.data.authorId)
          && isValidMessage(request.resource.data)
          && canPost(getUser(request.auth.uid), request.resource.data)
          && isRoomMember(roomId);
        allow update: if isActiveCaller(resource.data.authorId)
          && getChangedKeys().hasOnly(['body', 'isDeleted'])
          && request.resource.data.body == ''
          && request.resource.data.isDeleted == true;
      }
    }

    match /roomChanges/{roomId} {
      allow read: if isSignedIn();
    }

    match /roomMembers/{memberId} {
      function isValidOwnMembership(member) {
        return hasExactKeys(member, ['roomId', 'userId', 'joinedAt'])
          && isActiveCaller(member.userId)
          && memberId == member.roomId + '_' + member.userId
          && member.joinedAt == request.time
          && exists(getPath('rooms', member.roomId));
      }

      allow get: if endsWithCallerId(memberId);
      allow list: if isCaller(resource.data.userId);
      allow create: if isValidOwnMembership(request.resource.data);
      allow delete: if endsWithCallerId(memberId) && isActiveCaller(request.auth.uid);
    }

    match /reactions/{reactionId} {
      function isValidOwnReaction(reaction) {
        return hasExactKeys(reaction, ['roomId', 'messageId', 'userId', 'type', 'createdAt'])
          && isCaller(reaction.userId)
          && isClientId(reaction.messageId)
          && reactionId == reaction.roomId + '_' + reaction.messageId + '_' + reaction.userId
          && reaction.type in ['love', 'like', 'laugh', 'insight', 'sad']
          && reaction.createdAt == request.time
          && isRoomMember(reaction.roomId)
          && exists(/databases/$(database)/documents/rooms/$(reaction.roomId)/messages/$(reaction.messageId));
      }

      allow get: if endsWithCallerId(reactionId);
      allow list: if isCaller(resource.data.userId);
      allow create, update: if isValidOwnReaction(request.resource.data) && !isCallerSuspended();
      allow delete: if endsWithCallerId(reactionId) && isActiveCaller(request.auth.uid);
    }

    match /events/{eventId} {
      allow get: if isSignedIn() && resource == null;
      allow read: if isSignedIn() && resource.data.hidden == false;
    }

    match /eventOnlineUrls/{eventId} {
      function isHostOrAttendee(event) {
        return !event.hidden
          && (isCaller(event.hostId) || exists(getPath('attendances', eventId + '_' + request.auth.uid)));
      }

      allow get: if isSignedIn() && isHostOrAttendee(get(getPath('events', eventId)).data);
    }

    match /attendances/{attendanceId} {
      allow get: if endsWithCallerId(attendanceId);
      allow read: if isCaller(resource.data.userId) || isCaller(resource.data.hostId);
    }

    match /waitlistEntries/{waitlistEntryId} {
      allow get: if endsWithCallerId(waitlistEntryId);
      allow read: if isCaller(resource.data.userId) || isCaller(resource.data.hostId);
    }

    match /follows/{followId} {
      function isValidOwnFollow(follow) {
        return hasExactKeys(follow, ['followerId', 'followeeId', 'createdAt'])
          && isCaller(follow.followerId)
          && isClientId(follow.followeeId)
          && followId == follow.followerId + '_' + follow.followeeId
          && follow.followerId != follow.followeeId
          && follow.createdAt == request.time
          && !getUser(follow.followerId).isAnonymous
          && !getUser(follow.followeeId).isAnonymous
          && !hasBlockBetween(follow.followerId, follow.followeeId);
      }

      allow get: if startsWithCallerId(followId) || endsWithCallerId(followId);
      allow list: if isCaller(resource.data.followerId) || isCaller(resource.data.followeeId);
      allow create: if isValidOwnFollow(request.resource.data);
      allow delete: if startsWithCallerId(followId) && isActiveCaller(request.auth.uid);
    }

    match /blocks/{blockId} {
      function isValidOwnBlock(block) {
        return hasExactKeys(block, ['blockerId', 'blockedId', 'blockedHandle', 'createdAt'])
          && isActiveCaller(block.blockerId)
          && isClientId(block.blockedId)
          && blockId == block.blockerId + '_' + block.blockedId
          && block.blockerId != block.blockedId
          && isText(block.blockedHandle, 3, 20)
          && block.createdAt == request.time
          && exists(getPath('users', block.blockedId));
      }

      allow get: if startsWithCallerId(blockId);
      allow list: if isCaller(resource.data.blockerId);
      allow create, update: if isValidOwnBlock(request.resource.data);
      allow delete: if startsWithCallerId(blockId) && isActiveCaller(request.auth.uid);
    }

    match /feedItems/{feedItemId} {
      allow read: if isCaller(resource.data.userId);
    }

    match /starEvents/{starEventId} {
      allow read: if isCaller(resource.data.userId);
    }

    match /notifications/{notificationId} {
      allow read: if isCaller(resource.data.userId);
      allow update: if isActiveCaller(resource.data.userId)
        && getChangedKeys().hasOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    // A moderator must not learn who reported them.
    match /reports/{reportId} {
      allow read: if isModerator() && resource.data.content.authorId != request.auth.uid;
    }

    match /moderationCases/{caseId} {
      allow read: if isModerator();
    }

    match /moderationActions/{actionId} {
      allow read: if isModerator();
    }

    match /hiddenContent/{contentId} {
      allow read: if isModerator();
    }
  }
}
