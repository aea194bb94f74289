rules_version = '2';

// Only a document's owner can write it: a caregiver owns what they authored, and the dog's owner owns the
// dog and every record under it. Roles are written only by Cloud Functions. Anything not matched is denied.
// No rule compares a client time with request.time, so a phone that was offline for days still syncs.
service cloud.firestore {
  match /databases/{database}/documents {

    // ID tokens outlive a revocation by up to an hour, so auth_time is checked against the revocation time.
    function isSignedIn() {
      return request.auth != null && isSessionCurrent(/databases/$(database)/documents/sessionRevocations/$(request.auth.uid));
    }

    function isSessionCurrent(revocationPath) {
      return !exists(revocationPath) || request.auth.token.auth_time >= get(revocationPath).data.revokedAtSec;
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // Epoch milliseconds up to the year 2200.
    function isInstant(value) {
      return isIntBetween(value, 0, 7258118400000);
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isOptionalDate(value) {
      return value == null || isDate(value);
    }

    // Phones key objects by id, so the name of an Object.prototype member would break another member's app.
    function isRecordId(id) {
      return id.matches('[A-Za-z0-9][A-Za-z0-9_:.-]{0,199}')
        && !id.matches('constructor|hasOwnProperty|isPrototypeOf|propertyIsEnumerable|toLocaleString|toString|valueOf');
    }

    // Last write wins, and syncedAt is the cursor that other phones download by.
    function isNewerWrite(data) {
      return isInstant(data.updatedAt)
        && (resource == null || data.updatedAt > resource.data.updatedAt)
        && data.syncedAt == request.time;
    }

    match /users/{userId} {
      function isValidUser(data) {
        return hasExactFields(data, ['id', 'displayName', 'createdAt'])
          && data.id == userId
          && isText(data.displayName, 40)
          && isInstant(data.createdAt);
      }

      allow get: if isSignedIn() && request.auth.uid == userId;
      allow create, update: if isSignedIn() && request.auth.uid == userId && isValidUser(request.resource.data);
    }

    match /dogs/{dogId} {
      function getMemberPath() {
        return /databases/$(database)/documents/dogs/$(dogId)/members/$(request.auth.uid);
      }

      function isMember() {
        return isSignedIn() && exists(getMemberPath());
      }

      function isDogOwner() {
        return isMember() && get(getMemberPath()).data.role == 'owner';
      }

      function isAuthorOrDogOwner(authorField) {
        return (isMember() && request.resource.data[authorField] == request.auth.uid) || isDogOwner();
      }

      // The author is the caller at creation and never changes.
      function isValidRecord(data, recordId, authorField, fields) {
        return hasExactFields(data, fields.concat(['id', 'dogId', authorField, 'updatedAt', 'deleted', 'syncedAt']))
          && data.id == recordId
          && isRecordId(recordId)
          && data.dogId == dogId
          && data[authorField] == (resource == null ? request.auth.uid : resource.data[authorField])
          && data.deleted is bool
          && isNewerWrite(data);
      }

      function isTimerType(type) {
        return type in ['walk', 'play', 'crate', 'area', 'sleep', 'foodWait'];
      }

      function isValidProfileUpdate(data) {
        return data.diff(resource.data).affectedKeys().hasOnly([
            'name', 'birthDate', 'breed', 'sex', 'weightKg', 'pottyIntervalMin', 'defaultPottyLocation',
            'careNotes', 'updatedAt', 'syncedAt'
          ])
          && isText(data.name, 40)
          && isOptionalDate(data.birthDate)
          && isOptionalText(data.breed, 60)
          && data.sex in ['male', 'female', 'unknown']
          && (data.weightKg == null || (data.weightKg is number && data.weightKg > 0 && data.weightKg <= 150))
          && isIntBetween(data.pottyIntervalMin, 30, 480)
          && data.defaultPottyLocation in ['outside', 'inside']
          && isOptionalText(data.careNotes, 2000)
          && isNewerWrite(data);
      }

      allow get: if isMember();
      allow list: if isSignedIn() && request.auth.uid in resource.data.memberIds;
      allow update: if isDogOwner() && isValidProfileUpdate(request.resource.data);

      match /members/{userId} {
        // A phone confirms its removal by reading its own member document and finding none.
        allow get: if isSignedIn() && request.auth.uid == userId;
        allow read: if isMember();
      }

      match /entries/{recordId} {
        function isValidEntry(data) {
          return isValidRecord(data, recordId, 'authorId', [
              'type', 'startAt', 'endAt', 'isEndAtManual', 'location', 'accidentKind', 'areaName', 'command',
              'score', 'note'
            ])
            && (isTimerType(data.type) || data.type in ['pee', 'poop', 'accident', 'meal', 'training', 'note', 'pottyAttempt'])
            && isInstant(data.startAt)
            && (data.endAt == null || (isInstant(data.endAt) && data.endAt > data.startAt))
            && data.isEndAtManual is bool
            && data.location in [null, 'inside', 'outside']
            && data.accidentKind in [null, 'pee', 'poop', 'both']
            && isOptionalText(data.areaName, 40)
            && isOptionalText(data.command, 40)
            && (data.score == null || isIntBetween(data.score, 1, 5))
            && isOptionalText(data.note, 500);
        }

        allow read: if isMember();
        allow create, update: if isAuthorOrDogOwner('authorId') && isValidEntry(request.resource.data);
      }

      match /timerStops/{recordId} {
        function isValidTimerStop(data) {
          return isValidRecord(data, recordId, 'authorId', ['entryId', 'type', 'timerStartAt', 'stoppedAt'])
            && recordId == data.entryId + '_' + data.authorId
            && isTimerType(data.type)
            && isInstant(data.timerStartAt)
            && isInstant(data.stoppedAt)
            && data.stoppedAt > data.timerStartAt;
        }

        allow read: if isMember();
        allow create, update: if isAuthorOrDogOwner('authorId') && isValidTimerStop(request.resource.data);
      }

      match /doses/{recordId} {
        function isValidDose(data) {
          return isValidRecord(data, recordId, 'byUserId', ['medicationId', 'scheduledTimeKey', 'dueAt', 'status', 'at', 'dose'])
            && recordId == data.medicationId + '_' + data.scheduledTimeKey + '_' + data.byUserId
            && isText(data.scheduledTimeKey, 32)
            && isInstant(data.dueAt)
            && data.status in ['given', 'skipped']
            && isInstant(data.at)
            && isText(data.dose, 80);
        }

        allow read: if isMember();
        allow create, update: if isAuthorOrDogOwner('byUserId') && isValidDose(request.resource.data);
      }

      match /medications/{recordId} {
        function isValidMedication(data) {
          return isValidRecord(data, recordId, 'authorId', [
              'name', 'dose', 'scheduleKind', 'times', 'everyHours', 'everyDays', 'everyMonths', 'firstDoseAt',
              'startOn', 'endOn', 'active', 'timeZone', 'scheduleHistory'
            ])
            && isText(data.name, 80)
            && isText(data.dose, 80)
            && data.scheduleKind in ['timesOfDay', 'everyHours', 'everyDays', 'everyMonths']
            && data.times is list
            && data.times.size() <= 12
            && data.times.join(',').matches('(([01][0-9]|2[0-3]):[0-5][0-9](,|$))*')
            && (data.everyHours == null || isIntBetween(data.everyHours, 1, 168))
            && (data.everyDays == null || isIntBetween(data.everyDays, 1, 365))
            && (data.everyMonths == null || isIntBetween(data.everyMonths, 1, 24))
            && (data.firstDoseAt == null || isInstant(data.firstDoseAt))
            && isDate(data.startOn)
            && (data.endOn == null || (isDate(data.endOn) && data.endOn >= data.startOn))
            && data.active is bool
            && isText(data.timeZone, 64)
            && data.scheduleHistory is list
            && isIntBetween(data.scheduleHistory.size(), 1, 500);
        }

        allow read: if isMember();
        allow create, update: if isDogOwner() && isValidMedication(request.resource.data);
      }

      match /vaccinations/{recordId} {
        function isValidVaccination(data) {
          return isValidRecord(data, recordId, 'authorId', ['name', 'givenOn', 'dueOn', 'note'])
            && isText(data.name, 80)
            && isDate(data.givenOn)
            && (data.dueOn == null || (isDate(data.dueOn) && data.dueOn >= data.givenOn))
            && isOptionalText(data.note, 500);
        }

        allow read: if isMember();
        allow create, update: if isDogOwner() && isValidVaccination(request.resource.data);
      }

      match /records/{recordId} {
        function isValidMedicalRecord(data) {
          return isValidRecord(data, recordId, 'authorId', ['date', 'title', 'notes'])
            && isDate(data.date)
            && isText(data.title, 120)
            && isOptionalText(data.notes, 2000);
        }

        allow read: if isMember();
        allow create, update: if isDogOwner() && isValidMedicalRecord(request.resource.data);
      }

      match /appointments/{recordId} {
        function isValidAppointment(data) {
          return isValidRecord(data, recordId, 'authorId', ['at', 'clinic', 'reason', 'remindMinBefore', 'status'])
            && isInstant(data.at)
            && isOptionalText(data.clinic, 80)
            && isText(data.reason, 120)
            && isIntBetween(data.remindMinBefore, 0, 2880)
            && data.status in ['upcoming', 'done', 'cancelled'];
        }

        allow read: if isMember();
        allow create, update: if isDogOwner() && isValidAppointment(request.resource.data);
      }

      match /cgc/{recordId} {
        function isValidCgcItem(data) {
          return isValidRecord(data, recordId, 'authorId', ['itemKey', 'status', 'note', 'lastPractisedOn'])
            && data.itemKey == recordId
            && recordId in [
              'friendlyStranger', 'politePetting', 'grooming', 'looseLeadWalk', 'crowdWalk', 'sitDownStay',
              'recall', 'otherDog', 'distractions', 'separation'
            ]
            && data.status in ['notStarted', 'practising', 'ready']
            && isOptionalText(data.note, 500)
            && isOptionalDate(data.lastPractisedOn);
        }

        allow read: if isMember();
        allow create, update: if isDogOwner() && isValidCgcItem(request.resource.data);
      }

      match /photo/{recordId} {
        function isValidPhoto(data) {
          return isValidRecord(data, recordId, 'authorId', ['jpegBase64'])
            && recordId == 'current'
            && isOptionalText(data.jpegBase64, 200000);
        }

        allow read: if isMember();
        allow create, update: if isDogOwner() && isValidPhoto(request.resource.data);
      }
    }
  }
}
