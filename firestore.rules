rules_version = '2';

// Only a document's owner may write it. The app has no identity, so no client
// owns a document; the functions write through the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
