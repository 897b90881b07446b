rules_version = '2';

// Whatever has no rule here (secrets, codes, counters) is the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function isDevice(deviceId) {
      return request.auth != null && request.auth.uid == deviceId;
    }

    function hasExactly(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isText(value, maxBytes) {
      return value is string && value.toUtf8().size() <= maxBytes;
    }

    // A pattern counts code points, where size() would count an emoji twice.
    function isDisplayName(value) {
      return value is string
        && value.matches('.{1,32}')
        && !value.matches('[\\s\\pZ]*');
    }

    function isPlatform(value) {
      return value in ['phone', 'tablet', 'desktop', 'web'];
    }

    match /devices/{deviceId} {
      function isCard(card) {
        return hasExactly(card, ['displayName', 'platform'])
          && isDisplayName(card.displayName)
          && isPlatform(card.platform);
      }

      allow get, delete: if isDevice(deviceId);
      allow create, update: if isDevice(deviceId) && isCard(request.resource.data);
    }

    // Host and guest are roles, so only the server writes a session.
    match /sessions/{sessionId} {
      function isMember(session) {
        return isDevice(session.hostId) || isDevice(session.guestId);
      }

      allow read: if isMember(resource.data);

      match /signals/{signalId} {
        function isInLiveSession() {
          let session = get(/databases/$(database)/documents/sessions/$(sessionId)).data;
          return isMember(session) && request.time < session.expiresAt;
        }

        // 31 KiB, so that the whole signal stays within 32 KiB. Splitting gives
        // the same list back only if every entry is a string.
        function isTextPerLane(entries) {
          return entries is list
            && entries.size() <= 8
            && isText(entries.join('|'), 31744)
            && (entries.size() == 0
              || entries.concat(['end']).join('|').split('[|]') == entries.concat(['end']));
        }

        function isHello(payload) {
          return payload.keys().hasOnly(['version', 'name', 'platform', 'attempt', 'descriptions'])
            && payload.version is int
            && payload.attempt is int
            && isDisplayName(payload.name)
            && isPlatform(payload.platform)
            && isTextPerLane(payload.get('descriptions', []));
        }

        function isCandidates(payload) {
          return hasExactly(payload, ['attempt', 'candidates'])
            && payload.attempt is int
            && isTextPerLane(payload.candidates);
        }

        function isFileOffer(payload) {
          return hasExactly(payload, ['fileName', 'mimeType', 'sizeBytes', 'sha256'])
            && isText(payload.fileName, 1024)
            && isText(payload.mimeType, 255)
            && payload.sizeBytes is int
            && payload.sizeBytes >= 1
            && payload.sizeBytes <= 524288000
            && payload.sha256.matches('[0-9a-f]{64}');
        }

        function isOptionalReason(payload) {
          return payload.keys().hasOnly(['reason']) && isText(payload.get('reason', ''), 64);
        }

        function isSessionSignal(signal) {
          return signal.transferId == null && (
            (signal.type == 'hello' && isHello(signal.payload))
            || (signal.type == 'candidate' && isCandidates(signal.payload))
            || (signal.type in ['decline', 'cancel'] && isOptionalReason(signal.payload)));
        }

        function isTransferSignal(signal) {
          return signal.transferId is string && signal.transferId.matches('[0-9a-f-]{36}') && (
            (signal.type == 'offer' && isFileOffer(signal.payload))
            || (signal.type in ['accept', 'done'] && signal.payload.size() == 0)
            || (signal.type in ['decline', 'cancel'] && isOptionalReason(signal.payload)));
        }

        function isSignal(signal) {
          return hasExactly(signal, ['type', 'from', 'transferId', 'payload', 'createdAt'])
            && signal.createdAt == request.time
            && signal.payload is map
            && (isSessionSignal(signal) || isTransferSignal(signal));
        }

        allow read: if isInLiveSession();
        allow create: if isDevice(request.resource.data.from)
          && isSignal(request.resource.data)
          && isInLiveSession();
        allow delete: if isDevice(resource.data.from);
      }
    }
  }
}
