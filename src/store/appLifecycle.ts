import {createAction} from '@reduxjs/toolkit';

/** Dispatched when the UI first mounts, and on each return to the foreground. */
export const appActivated = createAction('app/activated');

/** Dispatched after the user has erased all stored data. */
export const appDataErased = createAction('app/dataErased');
