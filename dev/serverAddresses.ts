export const LOOPBACK_HOST = '127.0.0.1';
export const FIREBASE_PROJECT_ID = 'demo-wakemile';

/** The emulator ports equal those in firebase.emulators.json. */
export const FUNCTIONS_PORT = 5001;
export const FIRESTORE_PORT = 8080;
export const PREVIEW_PORT = 8081;

export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
export const PREVIEW_URL = `${PREVIEW_ORIGIN}/preview.html`;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${FUNCTIONS_PORT}/${FIREBASE_PROJECT_ID}/us-central1`;
export const PREVIEW_BUNDLE_URL = `${PREVIEW_ORIGIN}/dev/index.bundle?platform=web&dev=true&lazy=false`;
