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

    // A club's invitation code, alone or in a link. domain/src/clubs/invitationCode.ts has the pattern.
    function containsInvitationCode(text) {
      let letter = '[b-df-hjkmnp-tv-z]';
      let characters = [letter, '[2-9]', letter, letter, '[2-9]', letter, letter, letter];
      return text.matches('(?is)(.*[^a-z0-9])?' + characters.join('[^a-z0-9]{0,3}') + '([^a-z0-9].*)?');
    }

    function isClubMember(clubId) {
      return isSignedIn() && exists(getPath('clubMembers', clubId + '_' + request.auth.uid));
    }

    function isRoomMember(roomId) {
      return exists(getPath('roomMembers', roomId + '_' + request.auth.uid));
    }

    function isPublicRoomId(roomId) {
      return roomId.matches('(book|genre)-.+');
    }

    function getMessagePath(roomId, messageId) {
      return /databases/$(database)/documents/rooms/$(roomId)/messages/$(messageId);
    }

    // These let a caller `get` an own document that does not exist. A uid contains no underscore.
    function startsWithCallerId(documentId) {
      return isCaller(documentId.split('_')[0]);
    }

    function endsWithCallerId(documentId) {
      let parts = documentId.split('_');
      return isCaller(parts[parts.size() - 1]);
    }

    // A field added after its collection's first release goes in `optionalKeys`, and is read with
    // `data.get(field, default)`: stored documents and older apps do not have it.
    function hasKeys(data, requiredKeys, optionalKeys) {
      return data.keys().hasAll(requiredKeys) && data.keys().hasOnly(requiredKeys.concat(optionalKeys));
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
          && user.get('requiresFollowApproval', false) is bool
          && areValidReadingGoals(user.readingGoals);
      }

      allow get: if isCaller(userId);
      allow update: if isCaller(userId)
        && getChangedKeys().hasOnly([
          'locationEnabled', 'approxLat', 'approxLng', 'listVisibility', 'notificationsEnabled',
          'requiresFollowApproval', 'readingGoals'
        ])
        && hasValidSettings(request.resource.data);
    }

    // No `get`: the id derives from the address, so it would reveal who has an account.
    match /emailAccounts/{emailHash} {
      allow list: if isActiveCaller(resource.data.userId);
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

    match /bookCreators/{bookId} {
      allow get: if isCaller(resource.data.userId);
    }

    match /entryCovers/{entryId} {
      allow get: if startsWithCallerId(entryId);
    }

    match /bookMarks/{marksId} {
      // A tag is one line, so the joined list is matched line by line. The app adds at most 50,
      // and the tags of several devices merge.
      function areValidTags(tags) {
        return tags is list
          && tags.size() <= 200
          && tags.join('\n').size() <= 41 * tags.size()
          && tags.join('\n').matches('(.{1,40}(\n.{1,40})*)?');
      }

      function areValidFieldTimes(editedAt) {
        return editedAt.keys().hasOnly([
            'format', 'totalMinutes', 'listenedMinutes', 'isOwned', 'isPaused', 'isDismissed',
            'upNextRank', 'statedPercent'
          ])
          && editedAt.values().join(',').size() <= 14 * editedAt.size()
          && editedAt.values().join(',').matches('[0-9,]*');
      }

      function isValidOwnMarks(marks) {
        return hasKeys(marks, [
            'userId', 'bookId', 'tags', 'format', 'totalMinutes', 'listenedMinutes', 'isOwned',
            'isPaused', 'upNextRank', 'updatedAt', 'syncedAt'
          ], ['isDismissed', 'editedAt', 'displacedReviews', 'hasDisplacedSpoilers', 'statedPercent'])
          && isActiveCaller(marks.userId)
          && isClientId(marks.bookId)
          && marksId == marks.userId + '_' + marks.bookId
          && areValidTags(marks.tags)
          && marks.format in [null, 'print', 'ebook', 'audio']
          && (marks.totalMinutes == null || isInteger(marks.totalMinutes, 1, 60000))
          && (marks.listenedMinutes == null || isInteger(marks.listenedMinutes, 0, 60000))
          && marks.isOwned is bool
          && marks.isPaused is bool
          && marks.get('isDismissed', false) is bool
          && (marks.get('statedPercent', null) == null || isInteger(marks.statedPercent, 0, 100))
          && (marks.upNextRank == null || marks.upNextRank is number)
          && areValidFieldTimes(marks.get('editedAt', {}))
          && marks.get('displacedReviews', []).join(',').size() <= 200000
          && marks.get('hasDisplacedSpoilers', false) is bool
          && marks.updatedAt is int
          && marks.syncedAt == request.time;
      }

      allow get: if startsWithCallerId(marksId) && isActiveCaller(request.auth.uid);
      allow list: if isActiveCaller(resource.data.userId);
      allow create, update: if isValidOwnMarks(request.resource.data);
    }

    match /listEntries/{entryId} {
      function isLocalDateOrNull(value) {
        return value == null || value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
      }

      function isPageCountOrNull(value) {
        return value == null || isInteger(value, 1, 20000);
      }

      function isValidSeries(series) {
        return series.keys().hasOnly(['name', 'number'])
          && isText(series.name, 1, 200)
          && (series.number == null || (series.number >= 0 && series.number <= 9999));
      }

      // Rules have no loop, so the list is matched as one joined string.
      function areValidIsbns(isbns) {
        return isbns.size() <= 10 && isbns.join(',').matches('([0-9]{13}(,[0-9]{13})*)?');
      }

      function isValidBook(book) {
        return book.keys().hasOnly([
            'id', 'source', 'title', 'author', 'year', 'genre', 'totalPages', 'hasCover',
            'coverVersion', 'series', 'isbns'
          ])
          && isClientId(book.id)
          && book.source in ['catalog', 'custom', 'imported']
          && isText(book.title, 1, 300)
          && isText(book.author, 1, 200)
          && (book.year == null || book.year is int)
          && (book.genre == null || isText(book.genre, 1, 40))
          && isPageCountOrNull(book.totalPages)
          && book.hasCover is bool
          && book.get('coverVersion', 0) is int
          && (book.get('series', null) == null || isValidSeries(book.series))
          && areValidIsbns(book.get('isbns', []));
      }

      function hasValidProgress(entry) {
        return entry.status in ['want', 'reading', 'read']
          && isPageCountOrNull(entry.totalPages)
          && (entry.currentPage == null || isInteger(entry.currentPage, 0, 20000))
          && isInteger(entry.percent, 0, 100)
          && (entry.status != 'read' || entry.percent == 100)
          && isLocalDateOrNull(entry.startedAt)
          && isLocalDateOrNull(entry.finishedAt)
          && isInteger(entry.get('rereadCount', 0), 0, 20000)
          && entry.isAbandoned is bool;
      }

      // Each read is "start/finish[/rating]". Format version 1 stored maps, which only stay as they are.
      function hasValidPreviousReads(entry) {
        let date = '([0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01]))?';
        let dateRange = date + '/' + date + '(/[0-5]([.][0-9]{1,2})?)?';
        return (resource != null && entry.previousReads == resource.data.previousReads)
          || (entry.previousReads is list
            && entry.previousReads.size() <= 100
            && entry.previousReads.join(',').size() <= 27 * entry.previousReads.size()
            && entry.previousReads.join(',').matches('(' + dateRange + '(,' + dateRange + ')*)?'));
      }

      function areValidEditTimes(editedAt) {
        return editedAt.keys().hasOnly([
            'listing', 'progress', 'startDate', 'finishDate', 'previousReads', 'pageCount',
            'rating', 'review', 'privacy', 'cover'
          ])
          && editedAt.values().join(',').size() <= 14 * editedAt.size()
          && editedAt.values().join(',').matches('[0-9,]*');
      }

      function hasValidReview(entry) {
        return (entry.rating == null || (entry.rating > 0 && entry.rating <= 5))
          && (entry.review == null || isText(entry.review, 0, 20000))
          && entry.hasSpoilers is bool;
      }

      function hasValidTimes(entry) {
        return entry.addedAt is timestamp
          && entry.updatedAt <= request.time + duration.value(5, 'm')
          && areValidEditTimes(entry.get('editedAt', {}))
          && entry.syncedAt == request.time
          && (entry.deletedAt == null || entry.deletedAt is timestamp);
      }

      function isValidOwnEntry(entry) {
        return entry.keys().hasOnly([
            'userId', 'bookId', 'book', 'status', 'totalPages', 'currentPage', 'percent',
            'startedAt', 'finishedAt', 'previousReads', 'isAbandoned', 'rating', 'review',
            'hasSpoilers', 'isImported', 'isImportedAsRead', 'addedAt', 'updatedAt', 'syncedAt',
            'deletedAt', 'rereadCount', 'isPrivate', 'ownCoverId', 'editedAt', 'changeId'
          ])
          && isActiveCaller(entry.userId)
          && entryId == entry.userId + '_' + entry.bookId
          && entry.book.id == entry.bookId
          && entry.isImported is bool
          && entry.isImportedAsRead is bool
          && isValidBook(entry.book)
          && entry.get('isPrivate', false) is bool
          && (entry.get('ownCoverId', null) == null || isClientId(entry.ownCoverId))
          && hasValidProgress(entry)
          && hasValidPreviousReads(entry)
          && hasValidReview(entry)
          && hasValidTimes(entry);
      }

      function publishesReview(entry, storedEntry) {
        return !(entry.rating in [null, storedEntry.rating] && entry.review in [null, storedEntry.review]);
      }

      // The functions process a write when its record is created, so no write may lack one.
      // `syncedAt` is the time of this commit, which rules out the record of an earlier write.
      function hasChangeRecord(entry, storedEntry) {
        let change = getAfter(getPath('listChanges', entry.changeId)).data;
        return change.entryId == entryId && change.before == storedEntry && change.after == entry;
      }

      // A suspended user keeps editing their list, whose titles are free text, so it is not shared.
      function isSharedWithCaller(ownerId) {
        let owner = getUser(ownerId);
        return !owner.isAnonymous
          && hasExpired(owner.suspendedUntil)
          && (owner.listVisibility == 'public'
            || (owner.listVisibility == 'followers'
              && exists(getPath('follows', request.auth.uid + '_' + ownerId))))
          && !hasBlockBetween(ownerId, request.auth.uid);
      }

      allow get: if startsWithCallerId(entryId) && isActiveCaller(request.auth.uid);
      allow list: if isActiveCaller(resource.data.userId);
      allow read: if isSignedIn()
        && resource.data.deletedAt == null
        && resource.data.isPrivate == false
        && isSharedWithCaller(resource.data.userId);
      allow create: if isValidOwnEntry(request.resource.data)
        && hasChangeRecord(request.resource.data, null)
        && !(publishesReview(request.resource.data, {'rating': null, 'review': null}) && isCallerSuspended());
      // The import flags withhold stars, so only functions change them.
      allow update: if isValidOwnEntry(request.resource.data)
        && hasChangeRecord(request.resource.data, resource.data)
        && request.resource.data.updatedAt >= resource.data.updatedAt
        && request.resource.data.isImported == resource.data.isImported
        && request.resource.data.isImportedAsRead == resource.data.isImportedAsRead
        && !(publishesReview(request.resource.data, resource.data) && isCallerSuspended());
    }

    // The list trigger listens here. The entry's rules compare `before` and `after` with its write.
    match /listChanges/{changeId} {
      function accompaniesOwnEntry(change) {
        let entry = getAfter(getPath('listEntries', change.entryId)).data;
        return change.keys().hasOnly(['userId', 'entryId', 'before', 'after'])
          && isCaller(change.userId)
          && entry.userId == change.userId
          && entry.changeId == changeId
          && entry.syncedAt == request.time;
      }

      allow create: if accompaniesOwnEntry(request.resource.data);
    }

    match /journalEntries/{documentId} {
      function isValidRecord(entry) {
        return hasKeys(entry, [
            'id', 'bookId', 'date', 'createdAt', 'kind', 'readNumber', 'unit', 'start', 'end'
          ], [])
          && isInteger(entry.readNumber, 0, 60000)
          && entry.unit in ['pages', 'minutes', 'percent']
          && isInteger(entry.start, 0, 60000)
          && isInteger(entry.end, entry.start, 60000);
      }

      function isValidNote(entry) {
        return hasKeys(entry, ['id', 'bookId', 'date', 'createdAt', 'kind', 'text', 'page'], [])
          && entry.kind in ['note', 'quote']
          && isText(entry.text, 0, 5000)
          && (entry.page == null || isInteger(entry.page, 0, 60000));
      }

      function isValidOwnChange(change) {
        let entry = change.entry;
        return hasKeys(change, ['userId', 'entry', 'isDeleted', 'syncedAt'], [])
          && isActiveCaller(change.userId)
          && documentId == change.userId + '_' + entry.id
          && change.isDeleted is bool
          && change.syncedAt == request.time
          && isClientId(entry.id)
          && isClientId(entry.bookId)
          && entry.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && entry.createdAt is number
          && (entry.kind == 'progress' ? isValidRecord(entry) : isValidNote(entry));
      }

      allow get: if startsWithCallerId(documentId) && isActiveCaller(request.auth.uid);
      allow list: if isActiveCaller(resource.data.userId);
      allow create: if isValidOwnChange(request.resource.data);
      // Devices file an entry under its date, and forget it once it is deleted.
      allow update: if isValidOwnChange(request.resource.data)
        && !resource.data.isDeleted
        && request.resource.data.entry.date == resource.data.entry.date;
    }

    match /rooms/{roomId} {
      function canReadRoom() {
        return isSignedIn() && (isPublicRoomId(roomId) || isRoomMember(roomId));
      }

      allow get: if canReadRoom();
      allow list: if isSignedIn() && resource.data.kind in ['book', 'genre'];

      match /messages/{messageId} {
        function isValidMessage(message) {
          return hasKeys(message, [
              'roomId', 'authorId', 'authorHandle', 'authorLevel', 'body', 'sentAt', 'hidden',
              'isDeleted', 'replyToId', 'progressPercent', 'reactionCounts'
            ], ['bookId', 'isSpoiler'])
            && isClientId(messageId)
            && message.roomId == roomId
            && isText(message.body, 1, 1000)
            && message.body.matches('(?s).*[^\\s\\p{Z}\\p{Cc}\\p{Cf}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}].*')
            && (roomId.matches('club-.+') || !containsInvitationCode(message.body))
            && message.sentAt == request.time
            && message.hidden == false
            && message.isDeleted == false
            && (message.replyToId == null || isClientId(message.replyToId))
            && (message.progressPercent == null || isInteger(message.progressPercent, 0, 100))
            && (message.get('bookId', null) == null || isClientId(message.bookId))
            && message.get('isSpoiler', false) is bool
            && message.reactionCounts == {};
        }

        function canPost(author, message) {
          return message.authorHandle == author.handle
            && isInteger(message.authorLevel, 1, author.level)
            && hasExpired(author.suspendedUntil);
        }

        // A message about a book that has no position is safe only at the end.
        function getSafePercent(message) {
          let hasBook = roomId.matches('book-.+') || message.get('bookId', null) != null;
          return hasBook ? (message.progressPercent == null ? 100 : message.progressPercent) : 0;
        }

        function inheritsPosition(reply, quotedMessage) {
          return getSafePercent(reply) >= getSafePercent(quotedMessage)
            && (reply.get('isSpoiler', false) || !quotedMessage.get('isSpoiler', false));
        }

        function hasSafePosition(message) {
          return message.replyToId == null
            || !exists(getMessagePath(roomId, message.replyToId))
            || inheritsPosition(message, get(getMessagePath(roomId, message.replyToId)).data);
        }

        // The same batch must use a slot of the author's rate limit for this message.
        function usesRateLimitSlot() {
          let rateLimit = getAfter(getPath('rateLimits', 'sendMessage_' + request.auth.uid)).data;
          return rateLimit.roomId == roomId
            && rateLimit.messageId == messageId
            && rateLimit.sentTimes[string(rateLimit.slotIndex)] == request.time;
        }

        allow read: if canReadRoom();
        allow create: if isCaller(request.resource.data.authorId)
          && isValidMessage(request.resource.data)
          && canPost(getUser(request.auth.uid), request.resource.data)
          && isRoomMember(roomId)
          && hasSafePosition(request.resource.data)
          && usesRateLimitSlot();
        allow update: if isActiveCaller(resource.data.authorId)
          && getChangedKeys().hasOnly(['body', 'isDeleted', 'editedAt'])
          && request.resource.data.editedAt == request.time
          && request.resource.data.body == ''
          && request.resource.data.isDeleted == true;
      }
    }

    // A user has 60 slots for messages, and each can be used once a minute.
    match /rateLimits/{rateLimitId} {
      function isOwnMessageRateLimit() {
        return isSignedIn() && rateLimitId == 'sendMessage_' + request.auth.uid;
      }

      function usesOneFreeSlot(rateLimit, storedTimes) {
        let slot = string(rateLimit.slotIndex);
        return hasKeys(rateLimit, ['subjectId', 'roomId', 'messageId', 'slotIndex', 'sentTimes'], [])
          && isActiveCaller(rateLimit.subjectId)
          && isText(rateLimit.roomId, 1, 300)
          && isClientId(rateLimit.messageId)
          && isInteger(rateLimit.slotIndex, 0, 59)
          && rateLimit.sentTimes.diff(storedTimes).affectedKeys().hasOnly([slot])
          && rateLimit.sentTimes[slot] == request.time
          && (!(slot in storedTimes) || storedTimes[slot] + duration.value(1, 'm') <= request.time);
      }

      allow get: if isOwnMessageRateLimit();
      allow create: if isOwnMessageRateLimit() && usesOneFreeSlot(request.resource.data, {});
      allow update: if isOwnMessageRateLimit()
        && usesOneFreeSlot(request.resource.data, resource.data.sentTimes);
    }

    // `joinRoom` creates a membership of a public room, and a club or event one of its own room.
    match /roomMembers/{memberId} {
      function advancesReadPosition(lastReadAt, storedReadAt) {
        return lastReadAt is timestamp
          && lastReadAt <= request.time + duration.value(5, 'm')
          && (storedReadAt == null || lastReadAt >= storedReadAt);
      }

      allow get: if endsWithCallerId(memberId);
      allow list: if isCaller(resource.data.userId);
      allow update: if isActiveCaller(resource.data.userId)
        && getChangedKeys().hasOnly(['lastReadAt'])
        && advancesReadPosition(request.resource.data.lastReadAt, resource.data.get('lastReadAt', null));
      allow delete: if endsWithCallerId(memberId)
        && isActiveCaller(request.auth.uid)
        && isPublicRoomId(memberId);
    }

    match /reactions/{reactionId} {
      function hasBlockedCaller(authorId) {
        return authorId != null && exists(getPath('blocks', authorId + '_' + request.auth.uid));
      }

      function isValidOwnReaction(reaction) {
        return hasKeys(reaction, ['roomId', 'messageId', 'userId', 'type', 'createdAt'], [])
          && isCaller(reaction.userId)
          && isClientId(reaction.messageId)
          && reactionId == reaction.roomId + '_' + reaction.messageId + '_' + reaction.userId
          && reaction.type in ['love', 'like', 'laugh', 'insight', 'sad']
          && reaction.createdAt == request.time
          && isRoomMember(reaction.roomId)
          && !hasBlockedCaller(get(getMessagePath(reaction.roomId, reaction.messageId)).data.authorId);
      }

      allow get: if endsWithCallerId(reactionId);
      allow list: if isCaller(resource.data.userId);
      allow create, update: if isValidOwnReaction(request.resource.data) && !isCallerSuspended();
      allow delete: if endsWithCallerId(reactionId) && isActiveCaller(request.auth.uid);
    }

    function isInAudience(clubId) {
      return clubId == null || isClubMember(clubId);
    }

    match /events/{eventId} {
      function isCallerBlockedBy(hostId) {
        return hostId != null && exists(getPath('blocks', hostId + '_' + request.auth.uid));
      }

      allow get: if isSignedIn()
        && (resource == null
          || (resource.data.hidden == false
            && isInAudience(resource.data.get('clubId', null))
            && !isCallerBlockedBy(resource.data.hostId)));
      allow list: if isSignedIn() && resource.data.hidden == false && isInAudience(resource.data.clubId);
      allow list: if isCaller(resource.data.hostId) && resource.data.hidden == false;
    }

    match /hiddenHosts/{blockId} {
      allow list: if isCaller(resource.data.userId);
    }

    // The host of a cancelled event can still copy its details into the next one.
    function canReadAttendeeDetails(eventId) {
      let event = get(getPath('events', eventId)).data;
      return !event.hidden
        && isInAudience(event.get('clubId', null))
        && (isCaller(event.hostId)
          || (event.status != 'cancelled'
            && exists(getPath('attendances', eventId + '_' + request.auth.uid))));
    }

    match /eventOnlineUrls/{eventId} {
      allow get: if isSignedIn() && canReadAttendeeDetails(eventId);
    }

    match /eventDirections/{eventId} {
      allow get: if isSignedIn() && canReadAttendeeDetails(eventId);
    }

    match /eventRemovals/{removalId} {
      allow get: if endsWithCallerId(removalId);
    }

    match /attendances/{attendanceId} {
      allow get: if endsWithCallerId(attendanceId);
      allow list: if isClubMember(resource.data.clubId);
      allow read: if isCaller(resource.data.userId) || isCaller(resource.data.hostId);
    }

    match /waitlistEntries/{waitlistEntryId} {
      allow get: if endsWithCallerId(waitlistEntryId);
      allow read: if isCaller(resource.data.userId) || isCaller(resource.data.hostId);
    }

    // A follow request has the id and the fields of the follow that it asks for.
    function isValidOwnFollow(followId, follow) {
      return hasKeys(follow, ['followerId', 'followeeId', 'createdAt'], [])
        && isCaller(follow.followerId)
        && isClientId(follow.followeeId)
        && followId == follow.followerId + '_' + follow.followeeId
        && follow.followerId != follow.followeeId
        && follow.createdAt == request.time
        && !isCallerSuspended()
        && !getUser(follow.followerId).isAnonymous
        && !getUser(follow.followeeId).isAnonymous
        && !hasBlockBetween(follow.followerId, follow.followeeId);
    }

    function requiresFollowApproval(userId) {
      return getUser(userId).get('requiresFollowApproval', false);
    }

    // A club cannot be searched for or browsed, by moderators either.
    match /clubs/{clubId} {
      allow read: if isSignedIn()
        && request.auth.uid in resource.data.memberIds
        && resource.data.hidden == false;
    }

    match /clubJoinRequests/{requestId} {
      allow get: if endsWithCallerId(requestId);
      allow list: if isCaller(get(getPath('clubs', resource.data.clubId)).data.ownerId);
    }

    match /follows/{followId} {
      allow get: if startsWithCallerId(followId) || endsWithCallerId(followId);
      allow list: if isCaller(resource.data.followerId) || isCaller(resource.data.followeeId);
      allow create: if isValidOwnFollow(followId, request.resource.data)
        && !requiresFollowApproval(request.resource.data.followeeId);
      allow delete: if startsWithCallerId(followId) && isActiveCaller(request.auth.uid);
    }

    match /followeeIndexes/{userId} {
      allow list: if isCaller(resource.data.userId);
    }

    match /followRequests/{followId} {
      allow list: if isCaller(resource.data.followerId) || isCaller(resource.data.followeeId);
      allow create: if isValidOwnFollow(followId, request.resource.data)
        && requiresFollowApproval(request.resource.data.followeeId)
        && !exists(getPath('follows', followId));
      allow delete: if startsWithCallerId(followId) && isActiveCaller(request.auth.uid);
    }

    match /blocks/{blockId} {
      function isValidOwnBlock(block) {
        return hasKeys(block, ['blockerId', 'blockedId', 'blockedHandle', 'createdAt'], [])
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
